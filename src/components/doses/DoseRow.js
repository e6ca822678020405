import {isTakenAlong} from '../../../domain/box/pocket';
import {amountText, nameText} from '../../../domain/wording/amounts';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {UNIT_ICONS, doseBadge, historyText} from '../../utils/doseText';
import LidBadge from '../box/LidBadge';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** A dose in its round. One that `isAtHand` shows its lid, and any other its state. */
export default function DoseRow({dose, newsAt, isAtHand, caution, onPress}) {
  const {t} = useWords();
  const {colors, isCramped} = useLook();
  const {household, now} = useSenior();
  const {label, ...look} = doseBadge(dose, now, newsAt);
  const isToTake = isAtHand && !dose.report;
  const isAlong = isTakenAlong(household, dose);
  const no = household.box && !isAlong && dose.compartment;
  const showsLid = isToTake && no && !isCramped;
  const where = no
    ? isCramped && t('box.lidNo', {no})
    : household.box && t(isAlong ? 'round.along' : 'round.loose');
  const notes = isToTake
    ? [where, dose.instructions]
    : [historyText(household, dose, now) ?? label];
  return (
    <Row
      lead={showsLid && <LidBadge no={no} tone="lit" />}
      {...(isToTake ? {icon: UNIT_ICONS[dose.unit]} : look)}
      title={
        isCramped && dose.report
          ? `${label}: ${nameText(dose)}`
          : nameText(dose)
      }
      onPress={onPress}>
      <Text muted>
        <Text variant={isToTake ? 'strong' : 'body'} muted={!isToTake}>
          {amountText(dose)}
        </Text>
        {notes
          .filter(Boolean)
          .map(note => ` · ${note}`)
          .join('')}
      </Text>
      {caution && (
        <Text variant="strong" color={colors.bad.ink}>
          {caution}
        </Text>
      )}
    </Row>
  );
}
