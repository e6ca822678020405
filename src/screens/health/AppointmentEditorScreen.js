import {APPOINTMENT_KINDS, appointmentWith} from '../../../domain/input/health';
import {ChoiceField} from '../../components/form/Choices';
import Field from '../../components/form/Field';
import MomentField from '../../components/form/MomentField';
import EditorScreen from '../../components/health/EditorScreen';
import {useWords} from '../../context/WordsProvider';
import {useLogEditor} from '../../hooks/useLogEditor';

const OFFSETS = [15, 60, 180, 1440];
const NEW = {title: '', kind: 'doctor', place: '', remindMin: 60};

export default function AppointmentEditorScreen({route}) {
  const {t} = useWords();
  const stored = route.params?.entry;
  const {at, id, version, ...fields} = stored ?? NEW;
  const editor = useLogEditor({
    kind: 'appointments',
    stored,
    schemaWith: appointmentWith,
    blank: stored ? fields : {...fields, at: {date: '', time: ''}},
    saves: ['saveAppointment', 'appointment'],
    edits: 'editAppointment',
    removes: 'deleteAppointment',
  });
  const {form} = editor;
  const optionsOf = (key, values) =>
    values.map(value => ({value, label: t(`appointment.${key}.${value}`)}));
  return (
    <EditorScreen what="Appointment" editor={editor}>
      <Field form={form} name="title" label={t('appointment.name')} />
      <ChoiceField
        form={form}
        name="kind"
        label={t('log.type')}
        options={optionsOf('kind', APPOINTMENT_KINDS)}
      />
      <MomentField form={form} name="at" />
      <Field form={form} name="place" label={t('appointment.place')} />
      <ChoiceField
        form={form}
        name="remindMin"
        label={t('appointment.remind')}
        options={optionsOf('before', OFFSETS)}
      />
    </EditorScreen>
  );
}
