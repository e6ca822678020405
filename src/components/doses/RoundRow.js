import {memo, useState} from 'react';
import {outcomeOfAll} from '../../../domain/rounds';
import {timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {DOSE_LOOKS, roundText} from '../../utils/doseText';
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
  const {zone, now} = useSenior();
  const [isOpen, setOpen] = useState(false);
  const title = given ?? timeText(dueAt, zone);
  const groups = isPastCorrecting ? doses.map(dose => [dose]) : [doses];
  return (
    <>
      <Line
        {...DOSE_LOOKS[outcomeOfAll(doses, now)]}
        title={title}
        detail={groups.map(group => roundText(group, now)).join('\n')}
        setOpen={isPastCorrecting ? undefined : setOpen}
      />
      {isOpen && (
        <RoundSheet
          title={title}
          doses={doses}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
