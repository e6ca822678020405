import {useWatch} from 'react-hook-form';
import {newestFirst} from '../../../domain/health/log';
import {
  READING_TYPES,
  unitsOf,
  valuesIn,
} from '../../../domain/health/readings';
import {readingWith} from '../../../domain/input/health';
import Choices from '../../components/form/Choices';
import Field from '../../components/form/Field';
import MomentField from '../../components/form/MomentField';
import PickField from '../../components/form/PickField';
import EditorScreen from '../../components/health/EditorScreen';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useLogEditor} from '../../hooks/useLogEditor';

export default function ReadingEditorScreen({route: {params}}) {
  const {t} = useWords();
  const {readings} = useSenior().household;
  const {entry: stored, type: firstType = stored.type} = params;
  const lastUnitOf = type =>
    newestFirst(readings).find(one => one.type === type)?.shownUnit ??
    unitsOf(type)[0];
  const [value1 = '', value2 = ''] = stored ? valuesIn(stored) : [];
  const editor = useLogEditor({
    kind: 'readings',
    stored,
    schemaWith: readingWith,
    blank: {
      type: firstType,
      unit: stored?.shownUnit ?? lastUnitOf(firstType),
      value1,
      value2,
      note: stored?.note,
    },
    saves: ['saveReading', 'reading'],
    removes: 'deleteEntry',
    untouched: () => showsSavedValue() && {value1: stored.value1},
  });
  const {form} = editor;
  const [type, unit] = useWatch({
    control: form.control,
    name: ['type', 'unit'],
  });

  function showsSavedValue() {
    const shown = form.getValues();
    return (
      stored?.type === shown.type &&
      String(shown.value1) === String(valuesIn(stored, shown.unit)[0])
    );
  }

  function chooseType(chosen) {
    form.clearErrors();
    Object.entries({
      type: chosen,
      unit: lastUnitOf(chosen),
      value1: '',
      value2: '',
    }).forEach(([name, value]) => form.setValue(name, value));
  }

  function chooseUnit(chosen) {
    // A saved value is converted. One being typed is waiting for its unit.
    if (showsSavedValue()) form.setValue('value1', valuesIn(stored, chosen)[0]);
    form.setValue('unit', chosen);
  }

  return (
    <EditorScreen what="Reading" editor={editor}>
      <PickField
        icon="heart-pulse"
        label={t('log.type')}
        value={type}
        onChange={chooseType}
        options={Object.keys(READING_TYPES).map(value => ({
          value,
          label: t(`reading.${value}`),
        }))}
      />
      {unitsOf(type).length > 1 && (
        <Choices
          value={unit}
          onChange={chooseUnit}
          label={t('log.unit')}
          options={unitsOf(type).map(value => ({value, label: value}))}
        />
      )}
      {READING_TYPES[type].values.map(({name = type}, index) => (
        <Field
          key={index}
          form={form}
          name={`value${index + 1}`}
          label={`${t(`reading.${name}`)} (${unit})`}
          inputMode="decimal"
        />
      ))}
      <MomentField form={form} name="at" />
      <Field form={form} name="note" label={t('log.note')} multiline />
    </EditorScreen>
  );
}
