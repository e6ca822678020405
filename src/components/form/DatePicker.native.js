import DateTimePicker from '@react-native-community/datetimepicker';
import {format, parseISO} from 'date-fns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useLook} from '../../context/LookProvider';
import Button from '../ui/Button';

export default function DatePicker({label, date, onPick}) {
  const {t} = useTranslation();
  const {isDark} = useLook();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        tone="info"
        icon="calendar"
        label={t('common.pickDate')}
        aria-label={`${t('common.pickDate')}: ${label}`}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.select({ios: 'inline', default: 'default'})}
          themeVariant={isDark ? 'dark' : 'light'}
          value={date ? parseISO(date) : new Date()}
          onDismiss={() => setOpen(false)}
          onValueChange={(event, picked) => {
            setOpen(false);
            onPick(format(picked, 'yyyy-MM-dd'));
          }}
        />
      )}
    </>
  );
}
