import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {IconCircle} from '../ui/Icon';
import Text from '../ui/Text';
import Touch from '../ui/Touch';

const Actions = memo(function Actions({hasBox}) {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {colors, isCramped} = useLook();
  const actions = [
    ['medicine.list', 'pill', 'Medicines'],
    ['box.title', 'archive-lock', hasBox ? 'Box' : 'Pairing'],
    ['history.title', 'calendar-check', 'History'],
    ['away.title', 'bag-suitcase', 'Away'],
  ];
  const style = isCramped
    ? {flexGrow: 1, flexBasis: '45%', backgroundColor: colors.info.tint}
    : {flexGrow: 1};
  return (
    <View
      className={`flex-row flex-wrap ${isCramped ? 'gap-1' : '-mx-4 -mb-2 pt-1'}`}>
      {actions.map(([label, icon, screen]) => (
        <Touch key={label} style={style} onPress={() => navigate(screen)}>
          <View className="items-center gap-1 py-1">
            <IconCircle name={icon} />
            <Text variant="label">{t(label)}</Text>
          </View>
        </Touch>
      ))}
    </View>
  );
});

export default function QuickActions() {
  const {household, manages} = useSenior();
  return manages && <Actions hasBox={Boolean(household.box)} />;
}
