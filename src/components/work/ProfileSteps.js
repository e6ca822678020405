import {useEffect, useState} from 'react';
import * as z from 'zod';
import {caretakerProfile} from '../../../domain/input/care';
import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import {useServerChange} from '../../hooks/useServer';
import {keptPhoto} from '../../services/device/keptPhoto';
import {phoneCurrency, phoneZone} from '../../services/device/locale';
import LeaveGuard from '../form/LeaveGuard';
import Submit from '../form/Submit';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Steps from '../ui/Steps';
import {STEPS} from './profileFields';

// Only a photo taken in this form is sent.
const profileForm = caretakerProfile.extend({newPhoto: z.string().nullable()});

const blankProfile = () => ({
  bio: '',
  languages: '',
  qualifications: '',
  services: [],
  hourlyRate: '',
  currency: phoneCurrency(),
  radiusKm: 15,
  area: null,
  availability: {days: [1, 2, 3, 4, 5], from: '08:00', to: '18:00'},
  timezone: phoneZone(),
});

/** A caretaker's profile in numbered steps: a new one, or `caretaker` to edit. */
export default function ProfileSteps({caretaker}) {
  const {t} = useWords();
  const {account} = useRuntime().phone;
  const change = useServerChange();
  const [index, setIndex] = useState(0);
  const [isSaved, setSaved] = useState(false);
  const entry = useEntry(
    profileForm,
    {...(caretaker ?? blankProfile()), newPhoto: null},
    async ({newPhoto, ...profile}) => {
      // The screen changes only once the photo is in too, so a failure shows here.
      await (newPhoto
        ? account.call('saveCaretaker', profile)
        : change('saveCaretaker', profile));
      if (newPhoto) await change('uploadPhoto', await keptPhoto.bytes());
      setSaved(true);
    },
  );
  const {form} = entry;
  useEffect(() => () => void keptPhoto.drop(), []);
  const {name, fields, Fields} = STEPS[index];
  const next = async () =>
    (await form.trigger(fields, {shouldFocus: true})) && setIndex(index + 1);
  return (
    <>
      <Steps step={index + 1} total={STEPS.length} />
      <Card title={t(`setup.${name}`)}>
        <Fields form={form} photo={caretaker?.photo} />
      </Card>
      {index < STEPS.length - 1 ? (
        <Button label={t('common.next')} onPress={next} />
      ) : (
        <Submit
          entry={entry}
          isLong
          label={t(caretaker ? 'profile.save' : 'setup.submit')}
        />
      )}
      {index > 0 && (
        <Button
          tone="plain"
          label={t('setup.previous')}
          onPress={() => setIndex(index - 1)}
        />
      )}
      {caretaker && <LeaveGuard form={form} isSaved={isSaved} />}
    </>
  );
}
