import {useNavigation} from '@react-navigation/native';
import {useWords} from '../../context/WordsProvider';
import Card from '../ui/Card';
import Row from '../ui/Row';
import {useToDos} from './useToDos';

export default function ToDoRow() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const [first, ...others] = useToDos();
  if (!first) return null;
  return (
    <Card isList testID="to-do">
      <Row
        icon="bell"
        tone={first.tone ?? 'warn'}
        title={t('toDo.count', {count: others.length + 1})}
        detail={t('toDo.first', {title: first.title, count: others.length})}
        onPress={() => navigate('ToDo')}
      />
    </Card>
  );
}
