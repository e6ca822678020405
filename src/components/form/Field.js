import {useController} from 'react-hook-form';
import {TextInput} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {CONTROL_RADIUS, TOUCH_TARGET} from '../../theme/sizes';
import {useTextStyle} from '../ui/Text';
import Labelled from './Labelled';

export function useInputStyle(error, variant = 'body') {
  const {colors} = useLook();
  const {fontSize} = useTextStyle(variant);
  return {
    fontSize,
    minHeight: TOUCH_TARGET,
    padding: 12,
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS,
    borderColor: error ? colors.bad.ink : colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  };
}

export default function Field({
  form,
  name,
  label,
  hint,
  variant,
  style,
  ...input
}) {
  const {
    field: {ref, value, onChange},
    fieldState: {error},
  } = useController({control: form.control, name});
  const look = useInputStyle(error, variant);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoCorrect={false}
        value={String(value ?? '')}
        onChangeText={onChange}
        style={[
          look,
          input.multiline && {minHeight: 140, textAlignVertical: 'top'},
          style,
        ]}
        {...input}
      />
    </Labelled>
  );
}
