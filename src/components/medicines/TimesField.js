import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MOST_TIMES} from '../../../domain/input/medicine';
import {TimeField} from '../form/MomentField';
import Button, {ButtonRow} from '../ui/Button';

const NAME = 'schedule.times';

export default function TimesField({form}) {
  const {t} = useTranslation();
  const times = useWatch({control: form.control, name: NAME});
  const change = list => {
    form.clearErrors(NAME);
    form.setValue(NAME, list, {shouldDirty: true});
  };
  const removeLast = () => {
    form.unregister(`${NAME}.${times.length - 1}`);
    change(times.slice(0, -1));
  };
  return (
    <View className="gap-3">
      {times.map((typed, index) => (
        <TimeField
          key={index}
          form={form}
          name={`${NAME}.${index}`}
          label={t(index === 0 ? 'editor.time' : 'editor.timeNo', {
            no: index + 1,
          })}
        />
      ))}
      <ButtonRow>
        {times.length < MOST_TIMES && (
          <Button
            grow
            tone="info"
            icon="plus"
            label={t('editor.addTime')}
            onPress={() => change([...times, ''])}
          />
        )}
        {times.length > 1 && (
          <Button
            grow
            tone="plain"
            icon="minus"
            label={t('editor.removeTime', {no: times.length})}
            onPress={removeLast}
          />
        )}
      </ButtonRow>
    </View>
  );
}
