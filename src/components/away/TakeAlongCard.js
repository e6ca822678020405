import {useNavigation} from '@react-navigation/native';
import {pillsToTakeAlong, requireOutingEnd} from '../../../domain/box/outings';
import {outingEntry} from '../../../domain/input/doseEntries';
import {Refusal} from '../../../domain/refusal';
import {instantOf, localDay} from '../../../domain/time';
import {isSame} from '../../../domain/versions';
import {momentText} from '../../../domain/wording/clock';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useDates} from '../../hooks/useDates';
import {useEntry} from '../../hooks/useEntry';
import Disclosure from '../form/Disclosure';
import MomentField from '../form/MomentField';
import Submit from '../form/Submit';
import Card from '../ui/Card';
import Row from '../ui/Row';

// [days from today, time] of the returns that people most often mean.
const RETURNS = [
  [0, '15:00'],
  [0, '20:00'],
  [0, '23:59'],
  [1, '12:00'],
  [1, '23:59'],
];

export default function TakeAlongCard() {
  const {t} = useWords();
  const {replace} = useNavigation();
  const {newId} = useRuntime();
  const {household, zone, now} = useSenior();
  const {today} = useDates();
  const itemsUntil = until => pillsToTakeAlong(household, until, now);
  const start = (until, items) =>
    replace('Handling', {
      purpose: 'takeAlong',
      outingId: newId(),
      until,
      items,
      lids: items.map(({no}) => no),
    });
  const entry = useEntry(
    outingEntry(zone, today),
    {until: {date: '', time: ''}},
    ({until}) => {
      requireOutingEnd(until, now);
      const items = itemsUntil(until);
      if (items.length === 0)
        throw new Refusal('invalid', {reason: t('away.nothing')});
      start(until, items);
    },
  );
  const choices = RETURNS.map(([days, time]) =>
    instantOf(localDay(now, zone) + days, time, zone),
  )
    .map(until => ({until, items: until > now ? itemsUntil(until) : []}))
    .filter(
      ({items}, index, all) =>
        items.length > 0 && !isSame(items, all[index - 1]?.items),
    );
  return (
    <Card title={t('handling.takeAlong.label')}>
      {choices.map(({until, items}) => (
        <Row
          key={until}
          icon="bag-suitcase"
          title={t('away.until', {when: momentText(until, zone, now)})}
          detail={t('away.lids', {count: items.length})}
          onPress={() => start(until, items)}
        />
      ))}
      <Disclosure label={t('away.other')}>
        <MomentField
          form={entry.form}
          name="until"
          dateLabel={t('away.backOn')}
          timeLabel={t('away.backAt')}
          earliest={today}
        />
        <Submit entry={entry} label={t('common.next')} />
      </Disclosure>
    </Card>
  );
}
