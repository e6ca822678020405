import {useEffect, useEffectEvent} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {sixDigits} from '../../../domain/input/fields';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import Text from '../ui/Text';
import Touch from '../ui/Touch';
import Field from './Field';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['0', 'erase'],
];

/** Six digits, typed, pasted or tapped on a big keypad. The sixth submits. */
export default function CodeField({entry: {form, submit}, label}) {
  const {t} = useWords();
  const {colors} = useLook();
  const code = useWatch({control: form.control, name: 'code'});
  const onComplete = useEffectEvent(submit);
  useEffect(() => {
    if (sixDigits.safeParse(code).success) onComplete();
  }, [code]);

  function press(key) {
    // After a wrong code, a digit starts a new one.
    const kept = code.length < 6 ? code : '';
    form.clearErrors();
    form.setValue('code', key === 'erase' ? code.slice(0, -1) : kept + key);
  }

  const keyStyle = {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  };
  return (
    <View className="gap-2">
      <Field
        form={form}
        name="code"
        label={label}
        variant="figure"
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{textAlign: 'center', letterSpacing: 6}}
        onSubmitEditing={submit}
      />
      {ROWS.map(keys => (
        <View key={keys[0]} className="flex-row gap-2">
          {keys.map(key => (
            <Touch
              key={key}
              style={[keyStyle, {flex: key === 'erase' ? 2 : 1}]}
              onPress={() => press(key)}>
              <Text
                variant={key === 'erase' ? 'strong' : 'figure'}
                style={{textAlign: 'center'}}>
                {key === 'erase' ? t('common.erase') : key}
              </Text>
            </Touch>
          ))}
        </View>
      ))}
    </View>
  );
}
