import {useState} from 'react';
import {newProfile} from '../../../domain/input/people';
import {currentMedicines} from '../../../domain/medicines/prescriptions';
import {changedFields} from '../../../domain/versions';
import DeleteProfileButton from '../../components/circle/DeleteProfileButton';
import ConflictSheet from '../../components/form/ConflictSheet';
import Field from '../../components/form/Field';
import LeaveGuard from '../../components/form/LeaveGuard';
import Submit from '../../components/form/Submit';
import ZoneField from '../../components/form/ZoneField';
import ZoneQuestion from '../../components/settings/ZoneQuestion';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useEditedVersion} from '../../hooks/useEditedVersion';
import {useEntry} from '../../hooks/useEntry';
import {phoneZone} from '../../services/device/locale';

export default function ProfileScreen({route}) {
  const {t} = useWords();
  const {phone, newId} = useRuntime();
  const {household, copy, now} = useSenior();
  const isNew = route.name === 'NewProfile';
  const [key] = useState(newId);
  const [opened] = useState({
    phone: '',
    familyPhone: '',
    ...(isNew
      ? {name: '', birthYear: null, timezone: phoneZone()}
      : household.profile),
  });
  const [isSaved, setSaved] = useState(false);
  const [moving, setMoving] = useState(null);
  const edited = useEditedVersion(() => copy?.household.profile?.version);
  function edit(fields) {
    setMoving(null);
    return edited.save(async version => {
      await copy.write('editProfile', {...fields, version});
      setSaved(true);
    });
  }
  const entry = useEntry(newProfile, opened, profile => {
    if (isNew) return phone.addSenior(profile, key).then(() => setSaved(true));
    const changes = changedFields(opened, profile);
    const movesDoses =
      changes.timezone && currentMedicines(household, now).length > 0;
    return movesDoses ? setMoving(changes) : edit({changes});
  });
  const {form} = entry;
  return (
    <Screen
      title={t(isNew ? 'circle.addSenior' : 'profile.title')}
      subtitle={t('profile.subtitle')}>
      <Card>
        <Field form={form} name="name" label={t('profile.name')} />
        <Field
          form={form}
          name="birthYear"
          label={t('profile.birthYear')}
          inputMode="numeric"
        />
        {['phone', 'familyPhone'].map(name => (
          <Field
            key={name}
            form={form}
            name={name}
            label={t(`field.${name}`)}
            hint={t(`profile.${name}Hint`)}
            inputMode="tel"
          />
        ))}
        <ZoneField form={form} name="timezone" />
        <Field
          form={form}
          name="conditions"
          label={t('profile.conditions')}
          multiline
        />
        <Field
          form={form}
          name="emergencyNote"
          label={t('profile.emergencyNote')}
          hint={t('profile.emergencyHint')}
          multiline
        />
      </Card>
      <Submit entry={entry} isLong label={t('profile.save')} />
      {!isNew && <DeleteProfileButton />}
      {moving && !isSaved && (
        <ZoneQuestion
          zone={moving.timezone}
          onAnswer={waits =>
            entry.attempt(() => edit({changes: moving, waits}))
          }
          onClose={() => setMoving(null)}
        />
      )}
      <ConflictSheet
        edited={edited}
        onSave={entry.submit}
        onLeave={() => setSaved(true)}
      />
      <LeaveGuard form={form} isSaved={isSaved} />
    </Screen>
  );
}
