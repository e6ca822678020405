import {useState} from 'react';
import {useController} from 'react-hook-form';
import {TextInput} from 'react-native';
import {zoneText} from '../../../domain/wording/clock';
import {useWords} from '../../context/WordsProvider';
import {findZones} from '../../utils/zones';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import {useInputStyle} from './Field';
import Labelled from './Labelled';

export default function ZoneField({form, name}) {
  const {t} = useWords();
  const {field, fieldState} = useController({control: form.control, name});
  const [search, setSearch] = useState(null);
  const inputStyle = useInputStyle();
  const zones = findZones(search ?? '');
  return (
    <Labelled
      label={t('profile.zone')}
      hint={t('profile.zoneHint')}
      error={fieldState.error}>
      <Row
        icon="earth"
        title={zoneText(field.value)}
        detail={t('profile.changeZone')}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <Sheet title={t('profile.zone')} onClose={() => setSearch(null)}>
          <Labelled label={t('profile.zoneSearch')}>
            <TextInput
              autoFocus
              aria-label={t('profile.zoneSearch')}
              style={inputStyle}
              value={search}
              onChangeText={setSearch}
            />
          </Labelled>
          {zones.map(({zone, country, title}) => (
            <Row
              key={zone}
              title={`${zoneText(zone)}, ${country}`}
              detail={title}
              onPress={() => {
                field.onChange(zone);
                setSearch(null);
              }}
            />
          ))}
          {search.length > 1 && zones.length === 0 && (
            <Text>{t('profile.noZone')}</Text>
          )}
        </Sheet>
      )}
    </Labelled>
  );
}
