import {useTranslation} from 'react-i18next';
import {COMPARTMENTS} from '../../../domain/box/compartments';
import {ChoiceField} from '../form/Choices';
import DateField from '../form/DateField';
import Field from '../form/Field';
import Card from '../ui/Card';
import DaysField from './DaysField';
import TimesField from './TimesField';

export default function MedicineFields({form, isNew}) {
  const {t} = useTranslation();
  const field = (name, props) => (
    <Field
      form={form}
      name={name}
      label={t(`editor.${name}`)}
      hint={t(`editor.${name}Hint`, '')}
      {...props}
    />
  );
  const compartments = [
    ...COMPARTMENTS.map(no => ({
      value: no,
      label: String(no),
      name: t('box.compartment', {no}),
    })),
    {value: null, label: t('editor.noCompartment')},
  ];
  return (
    <>
      <Card title={t('editor.what')}>
        {field('name', {autoFocus: isNew})}
        {field('strength')}
        {field('pillsPerDose', {inputMode: 'numeric', selectTextOnFocus: true})}
      </Card>
      <Card title={t('editor.when')}>
        <TimesField form={form} />
        <DaysField form={form} />
        <DateField
          form={form}
          name="schedule.startDate"
          label={t('editor.startDate')}
          hint={t('editor.startDateHint')}
        />
        <DateField
          form={form}
          name="schedule.endDate"
          label={t('editor.endDate')}
          hint={t('editor.endDateHint')}
        />
      </Card>
      <Card title={t('editor.where')}>
        {field('stock', {inputMode: 'numeric', selectTextOnFocus: true})}
        {field('refillAt', {inputMode: 'numeric', selectTextOnFocus: true})}
        <ChoiceField
          form={form}
          name="compartment"
          label={t('editor.compartment')}
          options={compartments}
        />
      </Card>
      <Card title={t('editor.more')}>
        {field('form')}
        {field('rxcui', {inputMode: 'numeric'})}
      </Card>
    </>
  );
}
