import {useTranslation} from 'react-i18next';
import {dosesToTake, nextDoses} from '../../../domain/doses/today';
import {nameText} from '../../../domain/wording/amounts';
import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {UNIT_ICONS, capitalised, portionText} from '../../utils/doseText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Shown only when there is nothing to take now. */
export default function NextDoseCard() {
  const {t} = useTranslation();
  const {household, zone, now} = useSenior();
  const next =
    dosesToTake(household, now).length > 0 ? [] : nextDoses(household, now);
  if (next.length === 0) return null;
  return (
    <Card title={t('today.nextDose')} testID="next-dose">
      <Text variant="figure">
        {capitalised(momentText(next[0].dueAt, zone, now))}
      </Text>
      {next.map(dose => (
        <Row
          key={dose.id}
          icon={UNIT_ICONS[dose.unit]}
          title={nameText(dose)}
          detail={[portionText(household, dose), dose.instructions]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
    </Card>
  );
}
