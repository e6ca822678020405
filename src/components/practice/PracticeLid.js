import {View} from 'react-native';
import {amountText} from '../../../domain/wording/amounts';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touch from '../ui/Touch';

const LOOKS = {
  open: {tone: 'good', icon: 'archive-arrow-up'},
  ringing: {tone: 'warn', icon: 'bell-ring'},
  lit: {tone: 'warn', icon: 'lightbulb-on'},
  locked: {tone: 'plain', icon: 'lock'},
  shut: {tone: 'info', icon: 'archive'},
};

function stateOf(box, no) {
  if (box.isOpen(no)) return 'open';
  if (box.isRinging(no)) return 'ringing';
  if (box.isLit(no)) return 'lit';
  return box.isLocked(no) ? 'locked' : 'shut';
}

export default function PracticeLid({box, no, onPress}) {
  const {t} = useWords();
  const {colors, textScale} = useLook();
  const state = stateOf(box, no);
  const {ink, tint} = colors[LOOKS[state].tone];
  const style = {
    flexGrow: 1,
    flexBasis: 96 * textScale,
    backgroundColor: tint,
    borderWidth: 4,
    borderColor: box.isLit(no) ? ink : tint,
  };
  return (
    <Touch testID={`lid-${no}`} style={style} onPress={onPress}>
      <View className="items-center py-2">
        <Text variant="figure" color={ink}>
          {no}
        </Text>
        <Icon name={LOOKS[state].icon} color={ink} />
        <Text variant="label" color={ink}>
          {t(`practice.lid.${state}`)}
        </Text>
        <Text variant="small">
          {amountText({amount: box.compartment(no).count, unit: 'pill'})}
        </Text>
      </View>
    </Touch>
  );
}
