import {useTranslation} from 'react-i18next';
import PracticePanel from '../../components/practice/PracticePanel';
import Screen from '../../components/ui/Screen';

export default function PracticeBoxScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('practice.title')} subtitle={t('practice.subtitle')}>
      <PracticePanel />
    </Screen>
  );
}
