import {memo, useState} from 'react';
import {isUnheard} from '../../../domain/doses/timeline';
import {outcomeOfAll} from '../../../domain/rounds';
import {timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useNewsAt} from '../../hooks/useNewsAt';
import {DOSE_LOOKS, roundText, roundTitle} from '../../utils/doseText';
import Row from '../ui/Row';
import RoundSheet from './RoundSheet';

// A change to one round leaves the other rows as they are.
const Line = memo(function Line({setOpen, ...row}) {
  return <Row {...row} onPress={setOpen && (() => setOpen(true))} />;
});

/** A round on a timeline. One that `isPastCorrecting` names its doses, and does not open. */
export default function RoundRow({
  round: {dueAt, doses},
  title: given,
  isPastCorrecting,
}) {
  const {t} = useWords();
  const {zone, now} = useSenior();
  const newsAt = useNewsAt();
  const [isOpen, setOpen] = useState(false);
  const title = given ?? timeText(dueAt, zone);
  const groups = isPastCorrecting ? doses.map(dose => [dose]) : [doses];
  const isUnknown = doses.some(dose => isUnheard(dose, newsAt, now));
  return (
    <>
      <Line
        {...DOSE_LOOKS[isUnknown ? 'unknown' : outcomeOfAll(doses, now)]}
        title={title}
        detail={
          isUnknown
            ? t('dose.state.unknown')
            : groups.map(group => roundText(group, now)).join('\n')
        }
        setOpen={isPastCorrecting ? undefined : setOpen}
      />
      {isOpen && (
        <RoundSheet
          title={given ?? roundTitle({dueAt}, zone, now)}
          doses={doses}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
