import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {dosesAtHand} from '../../../domain/doses/today';
import {nameText} from '../../../domain/wording/amounts';
import {useSenior} from '../../context/SeniorProvider';
import Card, {Divider} from '../ui/Card';
import Text from '../ui/Text';
import DoseDetails from './DoseDetails';

export default function DosesNowCard() {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  const doses = dosesAtHand(household, now);
  const areSeveral = doses.length > 1;
  if (doses.length === 0) return null;
  return (
    <Card testID="doses-now">
      {areSeveral && (
        <Text variant="strong" muted>
          {t('today.toTake', {
            count: doses.filter(({report}) => !report).length,
          })}
        </Text>
      )}
      {doses.map(dose => (
        <Fragment key={dose.id}>
          {areSeveral && <Divider />}
          <Text variant="heading">{nameText(dose)}</Text>
          <DoseDetails dose={dose} />
        </Fragment>
      ))}
    </Card>
  );
}
