import {isTaken} from '../../../domain/doses/timeline';
import {outcomeOfAll} from '../../../domain/rounds';
import {timeText} from '../../../domain/wording/clock';
import {listText} from '../../../domain/wording/prescription';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {DOSE_LOOKS, tallyText} from '../../utils/doseText';
import ReleaseButton from '../doses/ReleaseButton';
import Callout from '../ui/Callout';
import UndoLastTap from './UndoLastTap';

/** Holds a finished round's place, so that one of the `others` is not mistaken for it. */
export default function FinishedCard({round: {dueAt, doses}, others}) {
  const {t} = useWords();
  const {zone, now} = useSenior();
  return (
    <Callout
      testID="finished"
      {...DOSE_LOOKS[outcomeOfAll(doses, now)]}
      title={t('round.atTime', {
        time: timeText(dueAt, zone),
        what: tallyText(doses, now),
      })}
      text={t('round.below', {
        list: listText(others.map(other => timeText(other.dueAt, zone))),
      })}>
      <ReleaseButton doses={doses.filter(isTaken)} />
      <UndoLastTap />
    </Callout>
  );
}
