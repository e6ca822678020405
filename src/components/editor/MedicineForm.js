import {useState} from 'react';
import {
  hasEnded,
  isCurrent,
  latestOf,
  plannedChange,
} from '../../../domain/medicines/prescriptions';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useDates} from '../../hooks/useDates';
import {useMedicineEditor} from '../../hooks/useMedicineEditor';
import ConflictSheet from '../form/ConflictSheet';
import DateField from '../form/DateField';
import Disclosure from '../form/Disclosure';
import LeaveGuard from '../form/LeaveGuard';
import Submit from '../form/Submit';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import Card from '../ui/Card';
import EndingButtons from './EndingButtons';
import MedicineFields from './MedicineFields';
import ReadBack from './ReadBack';
import SaveQuestion from './SaveQuestion';

function LaterStart({form, isPlanned}) {
  const {t} = useWords();
  const {today} = useDates();
  return (
    <Disclosure label={t('editor.startLater')} isOpen={isPlanned}>
      <Card>
        <DateField
          form={form}
          name="startsOn"
          label={t('editor.startsOn')}
          hint={t('editor.startDateHint')}
          earliest={today}
        />
      </Card>
    </Disclosure>
  );
}

/** The whole form. `onAddAnother` gets the name of one saved to go on to the next. */
export default function MedicineForm({id, onAddAnother}) {
  const {t} = useWords();
  const {now} = useSenior();
  const [isSaved, setSaved] = useState(false);
  const editor = useMedicineEditor(id, {
    onSaved: () => setSaved(true),
    onAddAnother,
  });
  const {entry, opened, question} = editor;
  const {form} = entry;
  const isRestart = opened && !isCurrent(opened, now);
  const needsDates = Boolean(opened) && hasEnded(latestOf(opened), now);
  return (
    <>
      {needsDates && (
        <Callout tone="info" icon="calendar" text={t('editor.newDates')} />
      )}
      <MedicineFields form={form} isNew={!opened} needsDates={needsDates} />
      {opened && !isRestart && (
        <LaterStart
          form={form}
          isPlanned={Boolean(plannedChange(opened, now))}
        />
      )}
      <ReadBack form={form} preview={editor.preview} />
      <Submit
        entry={entry}
        isLong
        label={t(isRestart ? 'medicine.restart' : 'editor.save')}
        onPress={editor.save}
      />
      {opened ? (
        <EndingButtons editor={editor} />
      ) : (
        <Button
          tone="info"
          icon="plus"
          label={t('editor.saveAndAdd')}
          onPress={editor.saveAndAdd}
        />
      )}
      {question && (
        <SaveQuestion
          question={question}
          onAnswer={editor.answer}
          onClose={editor.dropQuestion}
        />
      )}
      <ConflictSheet
        edited={editor.edited}
        onSave={editor.retry}
        onLeave={() => setSaved(true)}
      />
      <LeaveGuard form={form} isSaved={isSaved} />
    </>
  );
}
