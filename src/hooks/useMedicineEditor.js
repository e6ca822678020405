import {useRef, useState} from 'react';
import {
  blankMedicineForm,
  formOfMedicine,
  medicineForm,
} from '../../domain/input/medicineForm';
import {draftOf} from '../../domain/medicines/drafts';
import {questionsBeforeSaving} from '../../domain/medicines/questions';
import {localDate} from '../../domain/time';
import {useRuntime} from '../context/RuntimeProvider';
import {useSenior} from '../context/SeniorProvider';
import {useEditedVersion} from './useEditedVersion';
import {useEntry} from './useEntry';

/** The editor's form, for a new medicine or the one with `id`. */
export function useMedicineEditor(id, {onSaved, onAddAnother}) {
  const {newId, now} = useRuntime();
  const {copy, zone} = useSenior();
  const [medicineId] = useState(id ?? newId);
  const [opened] = useState(copy.household.medicines[id]);
  const [firstValues] = useState(() =>
    opened
      ? formOfMedicine(copy.household, opened, now())
      : blankMedicineForm(),
  );
  const [asked, setAsked] = useState(null);
  const edited = useEditedVersion(() => copy.household.medicines[id]?.version);
  const schema = medicineForm(localDate(now(), zone));

  const draft = (values, answers) =>
    draftOf(copy.household, {medicineId, opened, values, answers}, now());

  const lastWrite = useRef(null);
  const addsAnother = useRef(false);
  const write = (type, fields) =>
    edited.save(async version => {
      lastWrite.current = {type, fields};
      await copy.write(type, {medicineId, version, ...fields});
      if (addsAnother.current) onAddAnother(fields.medicine.name);
      else onSaved();
    });

  /** `answers` are fields of the write, and `settled` the questions behind them. */
  async function save(values, answers = {}, settled = []) {
    const {type, fields, medicine} = draft(values, answers);
    const question = questionsBeforeSaving(
      copy.household,
      medicine,
      now(),
    ).find(({kind}) => !settled.includes(kind));
    setAsked(question && {question, values, answers, settled});
    if (!question) await write(type, fields);
  }

  const entry = useEntry(schema, firstValues, save);

  function submit(thenAdds) {
    addsAnother.current = thenAdds;
    return entry.submit();
  }

  function answer(fields, alsoSettled = []) {
    const {question, values, answers, settled} = asked;
    setAsked(null);
    return entry.attempt(() =>
      save(values, {...answers, ...fields}, [
        ...settled,
        question.kind,
        ...alsoSettled,
      ]),
    );
  }

  return {
    entry,
    opened,
    edited,
    answer,
    save: () => submit(false),
    saveAndAdd: () => submit(true),
    question: asked?.question,
    dropQuestion: () => setAsked(null),
    /** The medicine that the form would save as it stands; nothing while it has faults. */
    preview(typed) {
      const {data} = schema.safeParse(typed);
      return data && draft(data);
    },
    change: changes => entry.attempt(() => write('editMedicine', {changes})),
    retry: () =>
      entry.attempt(() =>
        write(lastWrite.current.type, lastWrite.current.fields),
      ),
    remove: () => entry.attempt(() => write('deleteMedicine')),
  };
}
