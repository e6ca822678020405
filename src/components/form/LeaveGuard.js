import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import {ConfirmSheet} from '../ui/Confirm';

/** Asks before typed text is lost, and goes back once the form is saved. */
export default function LeaveGuard({form, isSaved}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: form.control});
  const [leaving, setLeaving] = useState(null);
  const {unsavedForms} = useRuntime().reminders;
  const isUnsaved = isDirty && !isSaved;
  usePreventRemove(isUnsaved, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (isUnsaved) unsavedForms.add(form);
    return () => void unsavedForms.delete(form);
  }, [isUnsaved, form, unsavedForms]);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  return (
    leaving && (
      <ConfirmSheet
        tone="bad"
        title={t('common.leave.title')}
        text={t('common.leave.text')}
        action={t('common.leave.discard')}
        closeLabel={t('common.leave.stay')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
