import {useState} from 'react';
import {takenEntry} from '../../../domain/input/doseEntries';
import {toWall} from '../../../domain/time';
import {momentText} from '../../../domain/wording/clock';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useDates} from '../../hooks/useDates';
import {useEntry} from '../../hooks/useEntry';
import MomentField from '../form/MomentField';
import Submit from '../form/Submit';
import Button from '../ui/Button';
import Text from '../ui/Text';

export function TakenTimeForm({at, onSave}) {
  const {t} = useWords();
  const {zone} = useSenior();
  const {earliest} = useDates();
  const entry = useEntry(
    takenEntry(zone, earliest),
    {at: toWall(at, zone)},
    values => onSave(values.at),
  );
  return (
    <>
      <MomentField form={entry.form} name="at" earliest={earliest} />
      <Submit entry={entry} steady label={t('dose.when.save')} />
    </>
  );
}

/** Marks a dose taken at the time that the person gives, its due time offered first. */
export default function WhenTaken({dose, onDone}) {
  const {t} = useWords();
  const {now: clock} = useRuntime();
  const {copy, zone, now} = useSenior();
  const showProblem = useShowProblem();
  const [isOther, setOther] = useState(false);
  const record = takenAt =>
    copy
      .write('reportDose', {
        doseId: dose.id,
        state: 'taken',
        takenAt,
        shown: dose,
      })
      .then(onDone);
  return (
    <>
      <Text variant="heading">{t('dose.when.title')}</Text>
      {isOther ? (
        <TakenTimeForm at={dose.dueAt} onSave={record} />
      ) : (
        <>
          <Button
            steady
            label={t('dose.when.due', {
              when: momentText(dose.dueAt, zone, now),
            })}
            onPress={() => record(dose.dueAt).catch(showProblem)}
          />
          <Button
            steady
            tone="info"
            label={t('dose.when.now')}
            onPress={() => record(clock()).catch(showProblem)}
          />
          <Button
            steady
            tone="info"
            label={t('dose.when.other')}
            onPress={() => setOther(true)}
          />
        </>
      )}
    </>
  );
}
