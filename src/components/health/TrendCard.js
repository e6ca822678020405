import {View} from 'react-native';
import {READING_TYPES, valuesIn} from '../../../domain/health/readings';
import {localDay} from '../../../domain/time';
import {shortDateText} from '../../../domain/wording/clock';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {numberText} from '../../utils/numberText';
import {valueText} from '../../utils/readingText';
import Card from '../ui/Card';
import Text from '../ui/Text';
import LazyTrendLines from './LazyTrendLines';

const MOST_POINTS = 60;

/** The chart rounds its range outwards. A round one keeps its lines by their labels. */
function roundRange(lowest, highest) {
  const step = 10 ** Math.floor(Math.log10(Math.max(highest - lowest, 1)));
  return [
    Math.ceil(lowest / step - 1) * step,
    Math.floor(highest / step + 1) * step,
  ];
}

/** The axes' labels are real text, so that they follow the text size. */
export default function TrendCard({readings}) {
  const {t} = useWords();
  const {colors, textScale} = useLook();
  const {zone} = useSenior();
  const shown = readings.slice(0, MOST_POINTS).reverse();
  const {type, shownUnit: unit} = readings[0];
  const points = shown.map(reading => {
    const [first, second] = valuesIn(reading, unit);
    return {at: reading.at, first, second};
  });
  const values = shown.flatMap(reading => valuesIn(reading, unit));
  const [least, most] = roundRange(Math.min(...values), Math.max(...values));
  const [from, to] = [shown[0], shown.at(-1)].map(({at}) =>
    shortDateText(localDay(at, zone)),
  );
  const bySize = [...shown].sort((a, b) => a.value1 - b.value1);
  const summary = t('log.summary', {
    count: shown.length,
    from,
    to,
    lowest: valueText(bySize[0], unit),
    highest: valueText(bySize.at(-1), unit),
    latest: valueText(readings[0], unit),
  });
  const label = text => (
    <Text key={text} variant="small" muted>
      {text}
    </Text>
  );
  return (
    <Card title={t('log.trend', {name: t(`reading.${type}`)})} testID="trend">
      <View accessible role="img" aria-label={summary} className="gap-1">
        {label(unit)}
        <View className="flex-row gap-2" style={{height: 180}}>
          <View className="items-end justify-between">
            {[most, (most + least) / 2, least].map(value =>
              label(numberText(value)),
            )}
          </View>
          <View className="flex-1">
            <LazyTrendLines
              points={points}
              series={['first', 'second'].slice(
                0,
                READING_TYPES[type].values.length,
              )}
              range={[least, most]}
              inset={10 * textScale}
              colors={colors}
            />
          </View>
        </View>
        <View className="flex-row flex-wrap justify-between pl-8">
          {[...new Set([from, to])].map(label)}
        </View>
      </View>
      <Text>{summary}</Text>
    </Card>
  );
}
