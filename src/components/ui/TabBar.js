import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

// Below this much room, four labels do not fit in one row.
const ROOM_FOR_ONE_ROW = 235;

export default function TabBar({state, descriptors, navigation, insets}) {
  const {t} = useWords();
  const {colors, room} = useLook();
  const inTwoRows = room < ROOM_FOR_ONE_ROW;
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap border-t"
      style={{
        backgroundColor: colors.card,
        borderColor: colors.line,
        paddingBottom: insets.bottom,
      }}>
      {state.routes.map(({key, name}, index) => {
        const isShown = index === state.index;
        const ink = isShown ? colors.info.ink : colors.muted;
        const style = {
          flexGrow: 1,
          flexBasis: inTwoRows ? '50%' : 'auto',
          borderRadius: 0,
          borderTopWidth: 4,
          borderColor: isShown ? ink : colors.card,
        };
        return (
          <Touch
            key={key}
            role="tab"
            aria-selected={isShown}
            style={style}
            onPress={() => navigation.navigate(name)}>
            <View
              className={`items-center justify-center py-1 ${inTwoRows ? 'flex-row gap-1' : ''}`}>
              <Icon name={descriptors[key].options.icon} color={ink} />
              <Text variant={isShown ? 'label' : 'small'} color={ink}>
                {t(`tab.${name}`)}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
