import {View} from 'react-native';
import {isTakenAlong} from '../../../domain/box/pocket';
import {isSnoozed} from '../../../domain/doses/snoozing';
import {leftOf, stateOfRound} from '../../../domain/rounds';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useIsAtBox} from '../../hooks/useIsAtBox';
import {useMayBeOpened} from '../../hooks/useMayBeOpened';
import {cautionsFor, doseBadge, roundTitle} from '../../utils/doseText';
import BoxPicture from '../box/BoxPicture';
import DoseRow from '../doses/DoseRow';
import ReleaseButton from '../doses/ReleaseButton';
import SnoozeButton from '../doses/SnoozeButton';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Text from '../ui/Text';
import RoundButton from './RoundButton';

function LitBox({round}) {
  const {t} = useWords();
  const {household, now} = useSenior();
  const boxed = leftOf(round).filter(
    dose => dose.compartment && !isTakenAlong(household, dose),
  );
  const isDue = stateOfRound(round, now) === 'due';
  if (!household.box || boxed.length === 0) return null;
  return (
    <BoxPicture
      label={t('round.picture', {
        count: boxed.length,
        list: boxed.map(dose => dose.compartment).join(', '),
      })}
      cellOf={no => {
        const dose = boxed.find(one => one.compartment === no);
        if (!dose) return {icon: 'circle-small'};
        const rings = isDue && !isSnoozed(dose, now);
        return {isLit: true, icon: rings ? 'bell-ring' : 'pill'};
      }}
    />
  );
}

/** A round to take now. With `isPinned`, its button is in the screen's footer. */
export default function RoundCard({round, isPinned, onOpen}) {
  const {t} = useWords();
  const {colors, isCramped} = useLook();
  const {household, zone, now} = useSenior();
  const {isAtBox} = useIsAtBox();
  const mayBeOpened = useMayBeOpened();
  const left = leftOf(round);
  const badge = doseBadge(left[0], now);
  const time = roundTitle(round, zone, now);
  const warning = left.some(mayBeOpened) && (
    <Text variant="strong" color={colors.warn.ink}>
      {t('round.mayBeOpened', {context: isAtBox ? undefined : 'apart'})}
    </Text>
  );
  // With room for only a row or two, those must be ones to take.
  const doses = isCramped ? new Set([...left, ...round.doses]) : round.doses;
  const [firstRow, ...otherRows] = [...doses].map(dose => (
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
  ));
  return (
    <Card
      isList
      testID="doses-now"
      title={isCramped ? `${time} · ${badge.label}` : time}
      note={!isCramped && <Badge {...badge} />}>
      {!isCramped && (warning || <LitBox round={round} />)}
      {firstRow}
      {isCramped && warning}
      {otherRows}
      <View className="gap-2 pt-1">
        {stateOfRound(round, now) === 'missed' && (
          <Text>{t('round.late')}</Text>
        )}
        <ReleaseButton doses={round.doses} />
        {!isPinned && <RoundButton round={round} />}
        <SnoozeButton doses={left} />
      </View>
    </Card>
  );
}
