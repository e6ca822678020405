import {useState} from 'react';
import {needsItsTime} from '../../../domain/doses/reports';
import {leftOf, stateOfRound} from '../../../domain/rounds';
import {timeText} from '../../../domain/wording/clock';
import {listText} from '../../../domain/wording/prescription';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useReplacedRounds} from '../../hooks/useReplacedRounds';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';

/** One tap for all that remain of a round. If it has just taken another's place, it asks which is meant. */
export default function RoundButton({round, onTaken}) {
  const {t} = useWords();
  const {isCramped} = useLook();
  const {household, zone, now, isOwn} = useSenior();
  const write = useWrite();
  const replacedRounds = useReplacedRounds(round);
  const [isAsking, setAsking] = useState(false);
  // A dose that must be asked its time is recorded from its own row.
  const takesOneTap = one =>
    !leftOf(one).some(dose => needsItsTime(household, dose, now));
  const choices = () => [...replacedRounds().filter(takesOneTap), round];
  if (!takesOneTap(round)) return null;

  function take(one) {
    setAsking(false);
    for (const dose of leftOf(one))
      write('reportDose', {doseId: dose.id, state: 'taken', shown: dose});
    onTaken?.();
  }

  const isLate = stateOfRound(round, now) === 'missed';
  return (
    <>
      <Button
        steady
        large={!isCramped}
        label={t(isOwn ? 'round.took' : 'round.mark', {
          count: leftOf(round).length,
          time: timeText(round.dueAt, zone),
          context: isLate ? 'late' : undefined,
        })}
        onPress={() => (choices().length > 1 ? setAsking(true) : take(round))}
      />
      {isAsking && (
        <Sheet
          title={t('round.which')}
          closeLabel={t('common.cancel')}
          onClose={() => setAsking(false)}>
          {choices().map(one => (
            <Button
              key={one.id}
              tone="info"
              label={t('round.atTime', {
                time: timeText(one.dueAt, zone),
                what: listText(leftOf(one).map(({name}) => name)),
              })}
              onPress={() => take(one)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
