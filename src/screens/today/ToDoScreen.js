import ToDoCards from '../../components/toDos/ToDoCards';
import {useToDos} from '../../components/toDos/useToDos';
import Screen from '../../components/ui/Screen';
import {useWords} from '../../context/WordsProvider';
import {useWhose} from '../../hooks/useWhose';

export default function ToDoScreen() {
  const {t} = useWords();
  const toDos = useToDos();
  const whose = useWhose();
  return (
    <Screen
      title={t('toDo.title')}
      subtitle={whose(t('toDo.count', {count: toDos.length}))}>
      <ToDoCards toDos={toDos} />
    </Screen>
  );
}
