import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {get, useForm} from 'react-hook-form';
import {problemText} from '../utils/problemText';

/** The names of the fields that show an error, in a form's tree of errors. */
const faultyFields = (errors, path = []) =>
  errors?.message === undefined
    ? Object.entries(errors ?? {}).flatMap(([key, inner]) =>
        faultyFields(inner, [...path, key]),
      )
    : [path.join('.')];

/** Any change checks every error on show again, since one field can mend another. */
function useFreshErrors(form) {
  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback({errors}) {
          const names = faultyFields(errors);
          if (names.length > 0) form.trigger(names);
        },
      }),
    [form],
  );
}

/**
 * A form checked by a schema from domain/. If `save` fails, the reason appears
 * beside the field that it names or else by the button, and the form is kept.
 */
export function useEntry(schema, defaultValues, save) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  useFreshErrors(form);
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
