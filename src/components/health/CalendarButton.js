import {useState} from 'react';
import {Platform} from 'react-native';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';
import Text from '../ui/Text';

export default function CalendarButton({appointment}) {
  const {t} = useWords();
  const {calendar} = useRuntime();
  const senior = useSenior();
  const showProblem = useShowProblem();
  const [isAdded, setAdded] = useState(false);
  const add = () =>
    calendar.add(senior, appointment).then(() => setAdded(true), showProblem);
  return (
    <>
      <Button
        tone="info"
        icon="calendar-plus"
        label={t('appointment.toCalendar')}
        onPress={add}
      />
      {isAdded && (
        <Text role="status">
          {t('appointment.added', {context: Platform.OS})}
        </Text>
      )}
    </>
  );
}
