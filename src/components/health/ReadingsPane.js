import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {newestFirst} from '../../../domain/health/log';
import {READING_TYPES} from '../../../domain/health/readings';
import {PHONE_HISTORY} from '../../../domain/household';
import {useSenior} from '../../context/SeniorProvider';
import {useServerList} from '../../hooks/useServer';
import PickField from '../form/PickField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Fetched from '../ui/Fetched';
import Text from '../ui/Text';
import {ReadingRow} from './EntryRow';
import TrendCard from './TrendCard';

const PAGE = 15;

const rowsOf = readings =>
  readings.map(reading => <ReadingRow key={reading.id} reading={reading} />);

/** Readings from before the phone's own history, which need a connection. */
function OlderReadings({type}) {
  const {t} = useTranslation();
  const {id, household, now} = useSenior();
  const from = `${now - PHONE_HISTORY.readings}~z`;
  const query = useServerList(['readings', id], {from});
  return (
    <Fetched query={query} offline={t('log.olderOffline')}>
      {items => {
        const older = items.filter(
          one => one.type === type && !household.readings[one.id],
        );
        return older.length > 0 ? (
          rowsOf(older)
        ) : (
          <Text muted>{t('log.noOlder')}</Text>
        );
      }}
    </Fetched>
  );
}

export default function ReadingsPane() {
  const {t} = useTranslation();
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
        {rowsOf(readings.slice(0, shown))}
        {showsOlder ? (
          <OlderReadings type={type} />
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
