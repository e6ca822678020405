import {useTranslation} from 'react-i18next';
import LeaveGuard from '../../components/form/LeaveGuard';
import Submit from '../../components/form/Submit';
import MedicineFields from '../../components/medicines/MedicineFields';
import SaveQuestion from '../../components/medicines/SaveQuestion';
import ConfirmButton from '../../components/ui/Confirm';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';
import {useMedicineEditor} from '../../hooks/useMedicineEditor';

export default function MedicineEditorScreen({route}) {
  const {t} = useTranslation();
  const {profile} = useSenior().household;
  const editor = useMedicineEditor(route.params?.id);
  const {entry, opened, question} = editor;
  return (
    <Screen
      title={t(opened ? 'editor.editTitle' : 'medicine.add')}
      subtitle={t('circle.showing', profile)}>
      <MedicineFields form={entry.form} isNew={!opened} />
      <Submit
        entry={entry}
        isLong
        label={t(opened?.active === false ? 'medicine.restart' : 'editor.save')}
      />
      {opened?.active && (
        <ConfirmButton
          icon="stop-circle"
          label={t('editor.stop.label')}
          title={t('editor.stop.title', opened)}
          text={t('editor.stop.text')}
          action={t('editor.stop.action')}
          onConfirm={editor.stop}
        />
      )}
      {question && (
        <SaveQuestion
          question={question}
          onAnswer={editor.answer}
          onClose={editor.dropQuestion}
        />
      )}
      <LeaveGuard form={entry.form} isSaved={editor.isSaved} />
    </Screen>
  );
}
