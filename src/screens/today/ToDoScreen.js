import {useTranslation} from 'react-i18next';
import ToDoCards from '../../components/toDos/ToDoCards';
import {useToDos} from '../../components/toDos/useToDos';
import Screen from '../../components/ui/Screen';
import {useWhose} from '../../hooks/useWhose';

export default function ToDoScreen() {
  const {t} = useTranslation();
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
