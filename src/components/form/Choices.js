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

function Choice({label, name, icon, isChosen, isSegment, role, onPress}) {
  const {colors, highContrast} = useLook();
  // Tinted, since a filled control is always a button that does something.
  const ink = isChosen ? colors.info.ink : colors.text;
  const style = {
    flexGrow: 1,
    maxWidth: '100%',
    ...(highContrast && {borderWidth: 2, borderColor: ink}),
    backgroundColor: isChosen
      ? colors.info.tint
      : isSegment
        ? colors.card
        : colors.plain.tint,
  };
  return (
    <Touch
      role={role}
      aria-checked={isChosen}
      aria-label={name}
      style={style}
      onPress={onPress}>
      <View className="flex-row items-center justify-center gap-1.5 px-2 py-1">
        {(isChosen || !isSegment) && (
          <Icon
            name={isSegment ? 'check' : MARKS[role][Number(isChosen)]}
            color={ink}
            size={20}
          />
        )}
        <Text variant={isChosen ? 'strong' : 'body'} color={ink}>
          {label}
        </Text>
        {icon && <Icon name={icon} color={colors.bad.ink} size={20} />}
      </View>
    </Touch>
  );
}

/**
 * Options are {value, label, name, icon}. With `several`, the value is a list.
 * `segmented` ones turn a page to another view, and show no label.
 */
export default function Choices({
  label,
  options,
  value,
  onChange,
  several,
  stacked,
  segmented,
  ...notes
}) {
  const {colors} = useLook();
  const has = option => (several ? value.includes(option) : value === option);
  const toggled = option =>
    has(option) ? value.filter(other => other !== option) : [...value, option];
  return (
    <Labelled label={!segmented && label} {...notes}>
      <View
        role={several ? 'group' : 'radiogroup'}
        aria-label={label}
        style={
          segmented && {
            backgroundColor: colors.card,
            borderRadius: 14,
            padding: 4,
          }
        }
        className={`gap-2 ${stacked ? '' : 'flex-row flex-wrap'}`}>
        {options.map(option => (
          <Choice
            key={String(option.value)}
            label={option.label}
            name={option.name}
            icon={option.icon}
            isSegment={segmented}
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
