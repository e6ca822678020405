import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {newestFirst} from '../../../domain/health/log';
import {READING_TYPES} from '../../../domain/health/readings';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import PickField from '../form/PickField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import {ReadingRow} from './EntryRow';
import OlderEntries from './OlderEntries';
import TrendCard from './TrendCard';

const PAGE = 15;

const rowOf = reading => <ReadingRow key={reading.id} reading={reading} />;

export default function ReadingsPane() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const all = newestFirst(useSenior().household.readings);
  // The list turns to whatever was just added.
  const [choice, setChoice] = useState({});
  const {type = all[0]?.type ?? 'bp', shown = PAGE} =
    choice.latestId === all[0]?.id ? choice : {};
  const choose = changes => setChoice({latestId: all[0]?.id, type, ...changes});
  const readings = all.filter(reading => reading.type === type);
  const showsOlder = shown > PAGE && shown - PAGE >= readings.length;
  return (
    <>
      <Button
        icon="plus"
        label={t('log.addReading')}
        onPress={() => navigate('ReadingEditor', {type})}
      />
      <Card>
        <PickField
          icon="heart-pulse"
          label={t('log.show')}
          value={type}
          onChange={chosen => choose({type: chosen})}
          options={Object.keys(READING_TYPES).map(value => ({
            value,
            label: t(`reading.${value}`),
          }))}
        />
      </Card>
      {readings.length > 1 && <TrendCard readings={readings} />}
      <Card testID="readings">
        {readings.length === 0 && <Text>{t('log.noReadings')}</Text>}
        {readings.slice(0, shown).map(rowOf)}
        {showsOlder ? (
          <OlderEntries
            kind="readings"
            isWanted={reading => reading.type === type}
            rowOf={rowOf}
            none={<Text muted>{t('log.noOlder')}</Text>}
          />
        ) : (
          <Button
            tone="plain"
            label={t('log.earlier')}
            onPress={() => choose({shown: shown + PAGE})}
          />
        )}
      </Card>
    </>
  );
}
