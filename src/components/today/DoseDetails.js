import {View} from 'react-native';
import {stateOf} from '../../../domain/doses/timeline';
import {localDay} from '../../../domain/time';
import {sentenceText} from '../../../domain/wording/amounts';
import {momentText, timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {doseBadge, historyText, portionText} from '../../utils/doseText';
import RecordedButtons from '../doses/RecordedButtons';
import ReleaseButton from '../doses/ReleaseButton';
import Badge from '../ui/Badge';
import Callout from '../ui/Callout';
import Text from '../ui/Text';
import DoseButtons from './DoseButtons';
import DoseCautions from './DoseCautions';

/** One dose, with all that can be done about it. */
export default function DoseDetails({dose, newsAt}) {
  const {t} = useWords();
  const {household, zone, now} = useSenior();

  const {label, ...look} = doseBadge(dose, now, newsAt);
  const isToday = localDay(dose.dueAt, zone) === localDay(now, zone);
  const history = historyText(household, dose, now);

  return (
    <View className="gap-2">
      <Badge
        {...look}
        label={`${label} · ${isToday ? timeText(dose.dueAt, zone) : momentText(dose.dueAt, zone, now)}`}
      />
      <Text variant="strong">{portionText(household, dose)}</Text>
      {Boolean(dose.instructions) && (
        <Text>{sentenceText(dose.instructions)}</Text>
      )}
      {dose.report ? (
        <>
          <Callout
            {...look}
            title={t(`dose.state.${stateOf(dose, now)}`)}
            text={history}
          />
          <RecordedButtons dose={dose} />
        </>
      ) : (
        <DoseButtons dose={dose}>
          <DoseCautions dose={dose} />
        </DoseButtons>
      )}
      <ReleaseButton doses={[dose]} />
    </View>
  );
}
