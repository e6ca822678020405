import {Fragment} from 'react';
import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import Text from './Text';

export default function Steps({step, total}) {
  const {t} = useWords();
  const {colors, textScale} = useLook();
  const side = 36 * textScale;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', {step, total})}
      className="flex-row items-center justify-center gap-2">
      {Array.from({length: total}, (_, index) => {
        const isReached = index < step;
        const backgroundColor = isReached ? colors.primary : colors.plain.tint;
        return (
          <Fragment key={index}>
            {index > 0 && (
              <View
                className="h-0.5 w-8"
                style={{backgroundColor: colors.outline}}
              />
            )}
            <View
              className="items-center justify-center rounded-full"
              style={{minWidth: side, minHeight: side, backgroundColor}}>
              <Text
                variant="strong"
                color={isReached ? colors.onPrimary : colors.text}>
                {index + 1}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}
