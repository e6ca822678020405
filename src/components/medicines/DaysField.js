import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EVERY_DAY} from '../../../domain/input/medicine';
import {weekdayText} from '../../../domain/wording/clock';
import Choices, {ChoiceField} from '../form/Choices';

const NAME = 'schedule.days';

export default function DaysField({form}) {
  const {t} = useTranslation();
  const [isDaily, setDaily] = useState(
    form.getValues(NAME).length === EVERY_DAY.length,
  );
  // "Some days" starts with none, so a weekly medicine keeps no day by mistake.
  function choose(daily) {
    if (daily === isDaily) return;
    setDaily(daily);
    form.setValue(NAME, daily ? EVERY_DAY : [], {shouldDirty: true});
  }
  return (
    <>
      <Choices
        label={t('editor.days')}
        value={isDaily}
        onChange={choose}
        options={[
          {value: true, label: t('editor.everyDay')},
          {value: false, label: t('editor.someDays')},
        ]}
      />
      {!isDaily && (
        <ChoiceField
          form={form}
          name={NAME}
          several
          label={t('editor.whichDays')}
          options={EVERY_DAY.map(value => ({value, label: weekdayText(value)}))}
        />
      )}
    </>
  );
}
