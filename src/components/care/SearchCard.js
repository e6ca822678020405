import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useFormState} from 'react-hook-form';
import {requireBookableTimes} from '../../../domain/care/bookings';
import {searchWith} from '../../../domain/input/care';
import {wallMoment} from '../../../domain/input/fields';
import {Refusal} from '../../../domain/refusal';
import {DAY, localDate} from '../../../domain/time';
import {isElsewhere, zoneText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useEntry} from '../../hooks/useEntry';
import {useWrite} from '../../hooks/useWrite';
import {ChoiceField} from '../form/Choices';
import Field from '../form/Field';
import MomentField from '../form/MomentField';
import Submit from '../form/Submit';
import Callout from '../ui/Callout';
import Card from '../ui/Card';
import Text from '../ui/Text';
import AreaPicker from './AreaPicker';
import ServicesField from './ServicesField';

const DISTANCES = [10, 25, 50, 100];

/** The form stays open for days. Its dates follow, unless someone chose them and they still hold. */
function useComingDates(form, today, tomorrow) {
  const {isDirty} = useFormState({control: form.control});
  useEffect(() => {
    const offered = form.formState.defaultValues.start.date;
    const {start, end} = form.getValues();
    const isOffered = start.date === offered && end.date === offered;
    if (offered === tomorrow || !isOffered || (isDirty && offered >= today))
      return;
    for (const name of ['start.date', 'end.date'])
      form.resetField(name, {defaultValue: tomorrow});
  }, [form, isDirty, today, tomorrow]);
}

export default function SearchCard() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {link} = useAccount();
  const {
    household: {profile},
    copy,
    zone,
    now,
  } = useSenior();
  const write = useWrite();
  const date = localDate(now + DAY, zone);
  const blank = {
    services: [],
    start: {date, time: '10:00'},
    end: {date, time: '14:00'},
    radiusKm: 25,
    needs: '',
  };
  const entry = useEntry(searchWith(wallMoment(zone)), blank, async search => {
    requireBookableTimes(search, now);
    if (!profile.area) throw new Refusal('noArea');
    // The server searches from the area that it has stored.
    await copy.sync();
    navigate('Results', {search});
  });
  const {form} = entry;
  useComingDates(form, localDate(now, zone), date);
  if (link === 'offline')
    return (
      <Callout
        tone="plain"
        icon="cloud-off-outline"
        title={t('search.offline')}
      />
    );
  return (
    <Card title={t('search.title')}>
      <AreaPicker
        label={t('search.area', profile)}
        area={profile.area}
        onChange={area => {
          form.clearErrors('root');
          write('editProfile', {changes: {area}});
        }}
      />
      <ServicesField form={form} label={t('search.services')} />
      {isElsewhere(now, zone) && (
        <Text muted>{t('search.zone', {place: zoneText(zone)})}</Text>
      )}
      <MomentField
        form={form}
        name="start"
        dateLabel={t('search.startDate')}
        timeLabel={t('search.startTime')}
      />
      <MomentField
        form={form}
        name="end"
        dateLabel={t('search.endDate')}
        timeLabel={t('search.endTime')}
      />
      <ChoiceField
        form={form}
        name="radiusKm"
        label={t('search.distance')}
        options={DISTANCES.map(value => ({
          value,
          label: t('search.km', {value}),
        }))}
      />
      <Field
        form={form}
        name="needs"
        label={t('search.needs')}
        hint={t('search.needsHint')}
        multiline
      />
      <Submit entry={entry} isLong icon="magnify" label={t('search.submit')} />
    </Card>
  );
}
