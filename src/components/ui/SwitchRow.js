import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import Icon from './Icon';
import Row from './Row';

/** The whole row is the switch, and says On or Off in words. */
export default function SwitchRow({value, onChange, ...row}) {
  const {t} = useWords();
  const {colors} = useLook();
  return (
    <Row
      role="switch"
      aria-checked={value}
      aria-label={row.title}
      detail={t(value ? 'common.on' : 'common.off')}
      onPress={() => onChange(!value)}
      end={
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={52}
          color={value ? colors.primary : colors.outline}
        />
      }
      {...row}
    />
  );
}
