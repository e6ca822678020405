import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {dosesAtHand, nextDoses} from '../../../domain/doses/today';
import {labelOfDose} from '../../../domain/reminders';
import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {amountText, capitalised} from '../../utils/doseText';
import Card, {Divider} from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';
import DoseDetails from './DoseDetails';

export default function NextDoseCard() {
  const {t} = useTranslation();
  const {household, zone, now} = useSenior();

  const atHand = dosesAtHand(household, now);
  const next = atHand.every(({report}) => report)
    ? nextDoses(household, now)
    : [];
  return (
    <>
      {atHand.length > 0 && (
        <Card testID="doses-now">
          {atHand.length > 1 && (
            <Text variant="strong" muted>
              {t('today.toTake', {
                count: atHand.filter(({report}) => !report).length,
              })}
            </Text>
          )}
          {atHand.map(dose => (
            <Fragment key={dose.id}>
              {atHand.length > 1 && <Divider />}
              <Text variant="heading">{labelOfDose(household, dose)}</Text>
              <DoseDetails dose={dose} />
            </Fragment>
          ))}
        </Card>
      )}
      {next.length > 0 && (
        <Card title={t('today.nextDose')} testID="next-dose">
          <Text variant="figure">
            {capitalised(momentText(next[0].dueAt, zone, now))}
          </Text>
          {next.map(dose => (
            <Row
              key={dose.id}
              icon="pill"
              title={labelOfDose(household, dose)}
              detail={amountText(household, dose)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
