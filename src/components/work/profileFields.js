import {useController} from 'react-hook-form';
import {EVERY_DAY} from '../../../domain/input/medicine';
import {weekdayText} from '../../../domain/wording/clock';
import {useWords} from '../../context/WordsProvider';
import AreaPicker from '../care/AreaPicker';
import ServicesField from '../care/ServicesField';
import {ChoiceField} from '../form/Choices';
import Field from '../form/Field';
import {TimeField} from '../form/MomentField';
import Text from '../ui/Text';
import PhotoField from './PhotoField';

function AboutFields({form, photo}) {
  const {t} = useWords();
  return (
    <>
      <PhotoField form={form} stored={photo} />
      <Field form={form} name="bio" label={t('setup.bio')} multiline />
      <Field
        form={form}
        name="qualifications"
        label={t('caretaker.qualifications')}
        hint={t('setup.qualificationsHint')}
        multiline
      />
      <Field form={form} name="languages" label={t('caretaker.languages')} />
    </>
  );
}

function OfferFields({form}) {
  const {t} = useWords();
  return (
    <>
      <ServicesField form={form} label={t('setup.services')} />
      <Field
        form={form}
        name="hourlyRate"
        label={t('setup.rate')}
        inputMode="decimal"
      />
      <Field
        form={form}
        name="currency"
        label={t('setup.currency')}
        hint={t('setup.currencyHint')}
        autoCapitalize="characters"
      />
    </>
  );
}

function ReachFields({form}) {
  const {t} = useWords();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'area',
  });
  const days = EVERY_DAY.map(value => ({value, label: weekdayText(value)}));
  return (
    <>
      <AreaPicker
        label={t('setup.base')}
        area={field.value}
        error={fieldState.error}
        onChange={field.onChange}
      />
      <Field
        form={form}
        name="radiusKm"
        label={t('setup.radius')}
        inputMode="numeric"
      />
      <ChoiceField
        form={form}
        name="availability.days"
        several
        label={t('setup.days')}
        options={days}
      />
      <TimeField form={form} name="availability.from" label={t('setup.from')} />
      <TimeField form={form} name="availability.to" label={t('setup.to')} />
      <Text muted>{t('setup.allDay')}</Text>
    </>
  );
}

export const STEPS = [
  {
    name: 'about',
    fields: ['bio', 'qualifications', 'languages'],
    Fields: AboutFields,
  },
  {
    name: 'offer',
    fields: ['services', 'hourlyRate', 'currency'],
    Fields: OfferFields,
  },
  {name: 'reach', Fields: ReachFields},
];
