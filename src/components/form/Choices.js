import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touch from '../ui/Touch';
import Labelled from './Labelled';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

function Choice({label, name, isChosen, role, onPress}) {
  const {colors} = useLook();
  // Tinted, since a filled control is always a button that does something.
  const ink = isChosen ? colors.info.ink : colors.text;
  const style = {
    flexGrow: 1,
    maxWidth: '100%',
    borderWidth: isChosen ? 3 : 1,
    padding: isChosen ? 0 : 2,
    borderColor: isChosen ? ink : colors.outline,
    backgroundColor: isChosen ? colors.info.tint : colors.card,
  };
  return (
    <Touch
      role={role}
      aria-checked={isChosen}
      aria-label={name}
      style={style}
      onPress={onPress}>
      <View className="flex-row items-center justify-center gap-1.5 px-2 py-1">
        <Icon name={MARKS[role][Number(isChosen)]} color={ink} size={20} />
        <Text variant="strong" color={ink}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

/** Options are {value, label, name}. With `several`, the value is a list. */
export default function Choices({
  label,
  options,
  value,
  onChange,
  several,
  stacked,
  ...notes
}) {
  const has = option => (several ? value.includes(option) : value === option);
  const toggled = option =>
    has(option) ? value.filter(other => other !== option) : [...value, option];
  return (
    <Labelled label={label} {...notes}>
      <View
        role={several ? 'group' : 'radiogroup'}
        aria-label={label}
        className={`gap-2 ${stacked ? '' : 'flex-row flex-wrap'}`}>
        {options.map(option => (
          <Choice
            key={String(option.value)}
            label={option.label}
            name={option.name}
            role={several ? 'checkbox' : 'radio'}
            isChosen={has(option.value)}
            onPress={() =>
              onChange(several ? toggled(option.value) : option.value)
            }
          />
        ))}
      </View>
    </Labelled>
  );
}

export function ChoiceField({form, name, ...choices}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Choices
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error}
      {...choices}
    />
  );
}
