import {useOutingToDos} from '../../hooks/useOutingToDos';
import ToDoCards from '../toDos/ToDoCards';

/** With `onlyRunning`, those that are over are left to the list of things to do. */
export default function OutingCards({onlyRunning}) {
  return (
    <ToDoCards
      toDos={useOutingToDos().filter(({isOver}) => !(onlyRunning && isOver))}
    />
  );
}
