import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSenior} from '../../context/SeniorProvider';
import Button, {ButtonRow} from '../ui/Button';

export default function Shortcuts() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {box} = useSenior().household;
  return (
    <ButtonRow>
      <Button
        grow
        tone="info"
        icon="pill"
        label={t('medicine.list')}
        onPress={() => navigate('Medicines')}
      />
      <Button
        grow
        tone="info"
        icon="archive-lock"
        label={t('box.title')}
        onPress={() => navigate(box ? 'Box' : 'Pairing')}
      />
      <Button
        grow
        tone="info"
        icon="calendar-check"
        label={t('history.title')}
        onPress={() => navigate('History')}
      />
    </ButtonRow>
  );
}
