import {useState} from 'react';
import {isTaken} from '../../../domain/doses/timeline';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWrite} from '../../hooks/useWrite';
import Button, {ButtonRow} from '../ui/Button';
import {TakenTimeForm} from './WhenTaken';

export default function RecordedButtons({dose}) {
  const {t} = useWords();
  const {copy} = useSenior();
  const write = useWrite();
  const [isCorrecting, setCorrecting] = useState(false);
  const named = {doseId: dose.id, reportId: dose.report.id};
  const correct = takenAt =>
    copy
      .write('correctTime', {...named, takenAt})
      .then(() => setCorrecting(false));
  if (isCorrecting) {
    return (
      <>
        <TakenTimeForm at={dose.report.at} onSave={correct} />
        <Button
          tone="plain"
          label={t('common.cancel')}
          onPress={() => setCorrecting(false)}
        />
      </>
    );
  }
  return (
    <ButtonRow>
      <Button
        grow
        steady
        tone="plain"
        icon="undo"
        label={t('dose.action.undo')}
        onPress={() => write('undoReport', named)}
      />
      {isTaken(dose) && (
        <Button
          grow
          steady
          tone="plain"
          icon="clock-edit-outline"
          label={t('dose.action.correct')}
          onPress={() => setCorrecting(true)}
        />
      )}
    </ButtonRow>
  );
}
