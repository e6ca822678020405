import {useFormState} from 'react-hook-form';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';
import {ErrorText} from './Labelled';

/** With `isLong`, it says that a field out of sight needs correcting. */
export default function Submit({entry: {form, submit}, isLong, ...button}) {
  const {t} = useWords();
  const {errors, isSubmitting} = useFormState({control: form.control});
  const above = isLong &&
    Object.keys(errors).length > 0 && {message: t('common.seeAbove')};
  return (
    <>
      <ErrorText error={errors.root ?? errors.schedules ?? above} />
      <Button busy={isSubmitting} onPress={submit} {...button} />
    </>
  );
}
