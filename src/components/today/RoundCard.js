import {View} from 'react-native';
import {isTakenAlong} from '../../../domain/box/pocket';
import {leftOf} from '../../../domain/rounds';
import {timeText} from '../../../domain/wording/clock';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useMayBeOpened} from '../../hooks/useMayBeOpened';
import {cautionsFor, doseBadge} from '../../utils/doseText';
import BoxPicture from '../box/BoxPicture';
import DoseRow from '../doses/DoseRow';
import ReleaseButton from '../doses/ReleaseButton';
import SnoozeButton from '../doses/SnoozeButton';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Text from '../ui/Text';
import RoundButton from './RoundButton';

/** A round to take now. With `isPinned`, its button is in the screen's footer. */
export default function RoundCard({round, isPinned, onOpen}) {
  const {t} = useWords();
  const {isCramped} = useLook();
  const {household, zone, now} = useSenior();
  const mayBeOpened = useMayBeOpened();
  const left = leftOf(round);
  const lids = left
    .filter(dose => !isTakenAlong(household, dose))
    .flatMap(dose => dose.compartment ?? []);
  // With room for only a row or two, those must be ones to take.
  const rows = isCramped ? new Set([...left, ...round.doses]) : round.doses;
  const badge = doseBadge(left[0], now);
  const time = timeText(round.dueAt, zone);
  return (
    <Card
      isList
      testID="doses-now"
      title={isCramped ? `${time} · ${badge.label}` : time}
      note={!isCramped && <Badge {...badge} />}>
      {household.box && lids.length > 0 && !isCramped && (
        <BoxPicture
          label={t('round.picture', {
            count: lids.length,
            list: lids.join(', '),
          })}
          cellOf={no => ({
            isLit: lids.includes(no),
            icon: lids.includes(no) ? 'bell-ring' : 'circle-small',
          })}
        />
      )}
      {[...rows].map(dose => (
        <DoseRow
          key={dose.id}
          isAtHand
          dose={dose}
          caution={
            (!dose.report && cautionsFor(household, dose, now).join(' ')) ||
            undefined
          }
          onPress={() => onOpen(dose)}
        />
      ))}
      <View className="gap-2 pt-1">
        <ReleaseButton doses={round.doses} />
        {!isPinned && <RoundButton round={round} />}
        <SnoozeButton doses={left} />
        {left.some(mayBeOpened) && (
          <Text variant="strong">{t('round.mayBeOpened')}</Text>
        )}
      </View>
    </Card>
  );
}
