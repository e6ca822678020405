import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DAYS_TO_CORRECT} from '../../../domain/doses/timeline';
import {eventsOfDay} from '../../../domain/doses/today';
import {localDay} from '../../../domain/time';
import {dateText} from '../../../domain/wording/clock';
import DoseRow from '../../components/today/DoseRow';
import Button, {ButtonRow} from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useSenior} from '../../context/SeniorProvider';

export default function HistoryScreen() {
  const {t} = useTranslation();
  const {household, zone, now} = useSenior();
  const [daysAgo, setDaysAgo] = useState(1);
  const doses = eventsOfDay(household, now, -daysAgo).filter(
    ({dueAt}) => dueAt,
  );
  const step = (label, icon, days) => (
    <Button
      grow
      tone="info"
      icon={icon}
      label={t(label)}
      onPress={() => setDaysAgo(daysAgo + days)}
    />
  );
  return (
    <Screen title={t('history.title')} subtitle={t('history.subtitle')}>
      <ButtonRow>
        {daysAgo < DAYS_TO_CORRECT &&
          step('history.earlier', 'chevron-left', 1)}
        {daysAgo > 0 && step('history.later', 'chevron-right', -1)}
      </ButtonRow>
      <Card
        title={dateText(localDay(now, zone) - daysAgo)}
        testID="history-day">
        {doses.map(dose => (
          <DoseRow key={dose.id} dose={dose} showsState />
        ))}
        {doses.length === 0 && <Text>{t('history.none')}</Text>}
      </Card>
    </Screen>
  );
}
