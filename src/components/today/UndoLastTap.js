import {lastTapOf} from '../../../domain/rounds';
import {timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWrite} from '../../hooks/useWrite';
import {namesText} from '../../utils/doseText';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** Names what this person last recorded, and takes back only that. */
export default function UndoLastTap() {
  const {t} = useWords();
  const {household, copy, zone, now} = useSenior();
  const write = useWrite();
  const doses = lastTapOf(household, copy.userId, now);
  if (doses.length === 0) return null;
  return (
    <>
      <Text>
        {t('round.marked', {
          names: namesText(doses),
          time: timeText(doses[0].dueAt, zone),
        })}
      </Text>
      <Button
        steady
        tone="plain"
        icon="undo"
        label={t('dose.action.undo')}
        onPress={() =>
          doses.forEach(({id, report}) =>
            write('undoReport', {doseId: id, reportId: report.id}),
          )
        }
      />
    </>
  );
}
