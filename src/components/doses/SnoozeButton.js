import {
  isSnoozed,
  snoozeEnd,
  snoozeRefusal,
} from '../../../domain/doses/snoozing';
import {stateOf} from '../../../domain/doses/timeline';
import {MINUTE} from '../../../domain/time';
import {timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** It stays in place while they are snoozed, so that nothing else comes under the finger. */
export default function SnoozeButton({doses}) {
  const {t} = useWords();
  const {zone, now} = useSenior();
  const write = useWrite();
  const due = doses.filter(dose => stateOf(dose, now) === 'due');
  const ringing = due.filter(dose => !isSnoozed(dose, now));
  const allowed = ringing.filter(dose => !snoozeRefusal(dose, now));
  if (due.length === 0) return null;
  if (ringing.length > 0 && allowed.length === 0) {
    return <Text muted>{snoozeRefusal(ringing[0], now).message}</Text>;
  }
  return (
    <Button
      steady
      tone="info"
      icon="alarm-snooze"
      disabled={ringing.length === 0}
      label={
        ringing.length === 0
          ? t('dose.snoozedUntil', {time: timeText(due[0].ringsAgainAt, zone)})
          : t('dose.action.snoozeFor', {
              count: Math.ceil((snoozeEnd(due[0], now) - now) / MINUTE),
            })
      }
      onPress={() =>
        allowed.forEach(({id}) => write('snoozeDose', {doseId: id}))
      }
    />
  );
}
