import {zodResolver} from '@hookform/resolvers/zod';
import {get, useForm} from 'react-hook-form';
import {problemText} from '../utils/problemText';

/**
 * A form checked by a schema from domain/. If `save` fails, the reason appears
 * beside the field that it names or else by the button, and the form is kept.
 */
export function useEntry(schema, defaultValues, save) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const attempt = async work => {
    try {
      await work();
    } catch (error) {
      const isShown =
        error.field && get(defaultValues, error.field) !== undefined;
      const field = isShown ? error.field : 'root';
      form.setError(field, {message: problemText(error)}, {shouldFocus: true});
    }
  };
  const submit = () =>
    form.handleSubmit(values => attempt(() => save(values)))();
  return {form, submit, attempt};
}
