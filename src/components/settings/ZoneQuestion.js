import {movedToZone} from '../../../domain/circle';
import {nextDose} from '../../../domain/doses/timeline';
import {asItStands} from '../../../domain/medicines/prescriptions';
import {momentText, zoneText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

/** A new zone moves every dose, so each medicine's next one is shown first. */
export default function ZoneQuestion({zone, onAnswer, onClose}) {
  const {t} = useWords();
  const {household, now} = useSenior();
  const when = dose => dose && momentText(dose.dueAt, zone, now);
  const moves = Object.values(household.medicines)
    .map(medicine => {
      const {moved, later} = movedToZone(household, medicine, zone, {
        at: now,
        now,
      });
      return {
        medicine: asItStands(medicine, now),
        next: nextDose(household, moved, now),
        later,
      };
    })
    .filter(({next}) => next);
  const isCloser = moves.some(({later}) => later);
  return (
    <Sheet
      title={t('profile.move.title', {place: zoneText(zone)})}
      closeLabel={t('common.cancel')}
      onClose={onClose}>
      <Text>{t('profile.move.text')}</Text>
      {moves.map(({medicine: {id, name}, next, later}) => (
        <Row
          key={id}
          title={name}
          detail={t(later ? 'profile.move.closer' : 'profile.move.next', {
            next: when(next),
            later: when(later),
          })}
        />
      ))}
      {isCloser && (
        <Button label={t('profile.move.wait')} onPress={() => onAnswer(true)} />
      )}
      <Button
        tone={isCloser ? 'warn' : undefined}
        label={t('profile.move.atOnce')}
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}
