import {Image, View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import {
  distanceText,
  rateText,
  ratingText,
  servicesText,
} from '../../utils/careText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

export function Portrait({uri, side = 72}) {
  const {t} = useWords();
  const {colors} = useLook();
  const size = {width: side, height: side, borderRadius: side / 2};
  return uri ? (
    <Image source={{uri}} accessibilityLabel={t('setup.photo')} style={size} />
  ) : (
    <View
      className="items-center justify-center"
      style={[size, {backgroundColor: colors.info.tint}]}>
      <Icon name="account" size={side / 2} />
    </View>
  );
}

const STATUS_LOOKS = {
  approved: {tone: 'good', icon: 'check-decagram'},
  pending: {tone: 'warn', icon: 'timer-sand'},
  suspended: {tone: 'bad', icon: 'cancel'},
};

export default function CaretakerCard({caretaker, children}) {
  const {t} = useWords();
  const {displayName, photo, status, distanceKm} = caretaker;
  return (
    <Card testID="caretaker">
      <View className="flex-row flex-wrap items-center gap-3">
        <Portrait uri={photo} />
        <View className="max-w-full gap-1">
          <Text variant="heading">{displayName}</Text>
          <Badge {...STATUS_LOOKS[status]} label={t(`caretaker.${status}`)} />
        </View>
      </View>
      <Text>{servicesText(caretaker)}</Text>
      <Text variant="strong">{rateText(caretaker)}</Text>
      <Text muted>
        {[
          ratingText(caretaker),
          distanceKm !== undefined && distanceText(caretaker),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {children}
    </Card>
  );
}
