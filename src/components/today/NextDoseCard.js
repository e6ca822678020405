import {View} from 'react-native';
import {openQuestions} from '../../../domain/box/questions';
import {WINDOW_LEAD, isTaken, stateOf} from '../../../domain/doses/timeline';
import {dosesAtHand, eventsOfDay, nextDoses} from '../../../domain/doses/today';
import {amountText, nameText} from '../../../domain/wording/amounts';
import {momentText} from '../../../domain/wording/clock';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import ReleaseButton from '../doses/ReleaseButton';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import UndoLastTap from './UndoLastTap';

const MOST_NAMED = 2;

/** For when there is nothing to take: that all is done, and what comes next. */
export default function NextDoseCard() {
  const {t} = useWords();
  const {colors, isCramped} = useLook();
  const {household, zone, now} = useSenior();
  const when = at => momentText(at, zone, now);
  const next = nextDoses(household, now);
  const states = eventsOfDay(household, now, 0).flatMap(dose =>
    dose.dueAt ? stateOf(dose, now) : [],
  );
  const asked = openQuestions(household, now).map(({kind}) => kind);
  const isDone =
    states.includes('taken') &&
    !states.includes('missed') &&
    !asked.includes('surplus');
  const justTaken = dosesAtHand(household, now).filter(isTaken);
  const takenEarly = justTaken.filter(
    ({report, dueAt}) => report.at < dueAt - WINDOW_LEAD,
  );
  if (asked.includes('short') || (next.length === 0 && !isDone)) return null;
  const tone = isDone ? 'good' : 'info';
  const {ink} = colors[tone];
  return (
    <Card tone={tone} testID="next-dose">
      <View className="flex-row items-center gap-4">
        {!isCramped && (
          <Icon
            name={isDone ? 'check-circle' : 'clock-outline'}
            size={52}
            color={ink}
          />
        )}
        <View className="flex-1" aria-live="polite">
          <Text variant="large" color={ink}>
            {t(isDone ? 'today.allDone' : 'today.nothingNow')}
          </Text>
          {next.length > 0 && (
            <Text>{t('today.next', {when: when(next[0].dueAt)})}</Text>
          )}
          {next.length > MOST_NAMED ? (
            <Text>{t('round.size', {count: next.length})}</Text>
          ) : (
            next.map(dose => (
              <Text
                key={dose.id}>{`${nameText(dose)} · ${amountText(dose)}`}</Text>
            ))
          )}
        </View>
      </View>
      {takenEarly.map(dose => (
        <Text key={dose.id} variant="strong">
          {t('today.takenEarly', {
            name: nameText(dose),
            when: when(dose.report.at),
          })}
        </Text>
      ))}
      <ReleaseButton doses={justTaken} />
      <UndoLastTap />
    </Card>
  );
}
