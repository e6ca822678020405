import {useState} from 'react';
import * as z from 'zod';
import {text} from '../../../domain/input/fields';
import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import {currentCell} from '../../services/device/location';
import Field from '../form/Field';
import Labelled from '../form/Labelled';
import Submit from '../form/Submit';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

const placeEntry = z.object({q: text(100, {required: true})});

function AreaSheet({title, onChoose, onClose}) {
  const {t} = useWords();
  const {account} = useRuntime().phone;
  const [places, setPlaces] = useState(null);
  const entry = useEntry(placeEntry, {q: ''}, async ({q}) =>
    setPlaces((await account.call('places', q)).items),
  );
  const locate = () =>
    entry.attempt(async () =>
      onChoose({geohash: await currentCell(), name: ''}),
    );
  return (
    <Sheet title={title} closeLabel={t('common.cancel')} onClose={onClose}>
      <Field
        form={entry.form}
        name="q"
        label={t('area.typed')}
        onSubmitEditing={entry.submit}
      />
      <Submit entry={entry} label={t('area.find')} />
      {places?.length === 0 && <Text role="status">{t('area.none')}</Text>}
      {places?.map(place => (
        <Row
          key={place.name + place.geohash}
          icon="map-marker"
          title={place.name}
          onPress={() => onChoose(place)}
        />
      ))}
      <Button
        tone="info"
        icon="crosshairs-gps"
        label={t('area.here')}
        onPress={locate}
      />
      <Text variant="small" muted>
        {t('area.credit')}
      </Text>
    </Sheet>
  );
}

export default function AreaPicker({label, area, error, onChange}) {
  const {t} = useWords();
  const [isOpen, setOpen] = useState(false);
  const choose = chosen => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <Labelled label={label} error={error}>
      <Row
        icon="map-marker"
        title={area ? area.name || t('area.fromPhone') : t('area.choose')}
        detail={area && t('profile.changeZone')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <AreaSheet
          title={label}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
