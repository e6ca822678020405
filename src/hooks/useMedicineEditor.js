import {useState} from 'react';
import {EVERY_DAY, newMedicine} from '../../domain/input/medicine';
import {formerCompartment} from '../../domain/medicines/editing';
import {questionsBeforeSaving} from '../../domain/medicines/questions';
import {useRuntime} from '../context/RuntimeProvider';
import {useSenior} from '../context/SeniorProvider';
import {changedFields} from '../utils/changedFields';
import {useEntry} from './useEntry';

const BLANK = {
  name: '',
  pillsPerDose: 1,
  stock: '',
  refillAt: 7,
  compartment: null,
  schedule: {times: [''], days: EVERY_DAY, startDate: '', endDate: ''},
};

// Refills can take the stock past what may be typed, so that is not checked here.
const fieldsOf = medicine => ({
  ...newMedicine.parse({...medicine, stock: 0}),
  stock: medicine.stock,
});

/** The editor's form, for a new medicine or the one with `id`. */
export function useMedicineEditor(id) {
  const {newId, now} = useRuntime();
  const {copy} = useSenior();
  const [medicineId] = useState(id ?? newId);
  const [opened] = useState(() => id && fieldsOf(copy.household.medicines[id]));
  const [asked, setAsked] = useState(null);
  const [isSaved, setSaved] = useState(false);

  async function save(changes, answers = {}) {
    const question = questionsBeforeSaving(
      copy.household,
      medicineId,
      changes,
      now(),
    ).find(({kind}) => !answers[kind]);
    setAsked(question && {question, changes, answers});
    if (question) return;
    if (id) await copy.write('editMedicine', {medicineId, changes, ...answers});
    else
      await copy.write('addMedicine', {
        medicineId,
        medicine: changes,
        ...answers,
      });
    setSaved(true);
  }

  const restart = opened?.active === false && {
    active: true,
    compartment: formerCompartment(
      copy.household,
      copy.household.medicines[id],
    ),
  };
  const entry = useEntry(
    newMedicine,
    opened ? {...opened, ...restart} : BLANK,
    values => save(opened ? changedFields(opened, values) : values),
  );
  return {
    entry,
    opened,
    isSaved,
    question: asked?.question,
    answer: answer =>
      entry.attempt(() =>
        save(asked.changes, {
          ...asked.answers,
          [asked.question.kind]: true,
          ...answer,
        }),
      ),
    dropQuestion: () => setAsked(null),
    stop: () => entry.attempt(() => save({active: false})),
  };
}
