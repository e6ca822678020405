import DateTimePicker from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {Platform} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';

export default function DatePicker({label, date, onPick}) {
  const {t} = useWords();
  const {isDark} = useLook();
  // Made once, as it opens: Android's dialog starts again if any of these changes.
  const [opened, setOpened] = useState(null);
  const open = () =>
    setOpened({
      value: date ? parseISO(date) : new Date(),
      onDismiss: () => setOpened(null),
      onValueChange(event, picked) {
        setOpened(null);
        onPick(format(picked, 'yyyy-MM-dd'));
      },
    });
  return (
    <>
      <Button
        tone="info"
        icon="calendar"
        label={t('common.pickDate')}
        aria-label={`${t('common.pickDate')}: ${label}`}
        onPress={opened ? opened.onDismiss : open}
      />
      {opened && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.select({ios: 'inline', default: 'default'})}
          themeVariant={isDark ? 'dark' : 'light'}
          {...opened}
        />
      )}
    </>
  );
}
