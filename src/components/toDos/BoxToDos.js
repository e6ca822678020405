import {useBoxToDos} from '../../hooks/useBoxToDos';
import ToDoCards from './ToDoCards';
import ToDoRow from './ToDoRow';

/** Several that can wait are one row, so that the list below them stays in sight. */
export default function BoxToDos() {
  const toDos = useBoxToDos();
  const urgent = toDos.filter(({tone}) => tone === 'bad');
  const areMany = toDos.length - urgent.length > 1;
  return (
    <>
      <ToDoCards toDos={areMany ? urgent : toDos} />
      {areMany && <ToDoRow />}
    </>
  );
}
