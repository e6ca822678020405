import {useState} from 'react';
import {isUnheard} from '../../../domain/doses/timeline';
import {tallyOf} from '../../../domain/rounds';
import {localDay} from '../../../domain/time';
import {dayText} from '../../../domain/wording/clock';
import DaysCard from '../../components/history/DaysCard';
import ShareButton from '../../components/history/ShareButton';
import WeekGrid from '../../components/history/WeekGrid';
import NoNewsRow from '../../components/today/NoNewsRow';
import Button, {ButtonRow} from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Fetched from '../../components/ui/Fetched';
import Figures from '../../components/ui/Figures';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useNewsAt} from '../../hooks/useNewsAt';
import {useServerData} from '../../hooks/useServer';
import {useWhose} from '../../hooks/useWhose';
import {pastDoses} from '../../utils/pastDoses';

function Tables({days, doses}) {
  const {t} = useWords();
  const tally = tallyOf(doses, useSenior().now);
  const outcomes = [
    'taken',
    'late',
    'missed',
    ...(tally.skipped > 0 ? ['skipped'] : []),
  ];
  return (
    <>
      <Figures
        testID="week"
        figures={outcomes.map(key => ({
          label: t(`history.figure.${key}`),
          value: tally[key],
        }))}
      />
      <WeekGrid days={days} doses={doses} />
      <DaysCard days={days} doses={doses} />
    </>
  );
}

function Week({days, doses}) {
  const {t} = useWords();
  const {now} = useSenior();
  const newsAt = useNewsAt();
  const heard = doses.filter(dose => !isUnheard(dose, newsAt, now));
  const isPartial = heard.length < doses.length;
  return (
    <>
      {isPartial && (
        <Card isList>
          <NoNewsRow />
        </Card>
      )}
      {heard.length > 0 && <Tables days={days} doses={heard} />}
      {doses.length === 0 && <Text>{t('history.none')}</Text>}
    </>
  );
}

export default function HistoryScreen() {
  const {t} = useWords();
  const {id, household, zone, now} = useSenior();
  const whose = useWhose();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const today = localDay(now, zone);
  const days = [6, 5, 4, 3, 2, 1, 0].map(back => today - 7 * weeksAgo - back);
  const {range, merge} = pastDoses(household, days[0], days[6], now);
  const query = useServerData(['allDoses', id, range], {
    enabled: Boolean(range),
  });
  const hasEarlier = Object.values(household.medicines).some(
    ({prescriptions: [first]}) => localDay(first.fromAt, zone) < days[0],
  );
  const turn = (label, icon, weeks) => (
    <Button
      grow
      tone="info"
      icon={icon}
      label={t(label)}
      onPress={() => setWeeksAgo(weeksAgo + weeks)}
    />
  );
  return (
    <Screen
      title={t('history.title')}
      subtitle={whose(
        t('clock.span', {
          start: dayText(days[0], today),
          end: dayText(days[6], today),
        }),
      )}>
      {(hasEarlier || weeksAgo > 0) && (
        <ButtonRow>
          {hasEarlier && turn('history.earlier', 'chevron-left', 1)}
          {weeksAgo > 0 && turn('history.later', 'chevron-right', -1)}
        </ButtonRow>
      )}
      {range ? (
        <Fetched query={query} offline={t('history.offline')}>
          {({items}) => <Week days={days} doses={merge(items)} />}
        </Fetched>
      ) : (
        <Week days={days} doses={merge()} />
      )}
      <ShareButton />
    </Screen>
  );
}
