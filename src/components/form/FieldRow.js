import {Children} from 'react';
import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';

/** Short fields side by side, or one under another where text is large. */
export default function FieldRow({children}) {
  const {isCramped} = useLook();
  return (
    <View className={isCramped ? 'gap-3' : 'flex-row gap-3'}>
      {Children.toArray(children).map(child => (
        <View key={child.key} className={isCramped ? '' : 'flex-1'}>
          {child}
        </View>
      ))}
    </View>
  );
}
