import PracticePanel from '../../components/practice/PracticePanel';
import Screen from '../../components/ui/Screen';
import {useWords} from '../../context/WordsProvider';

export default function PracticeBoxScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('practice.title')} subtitle={t('practice.subtitle')}>
      <PracticePanel />
    </Screen>
  );
}
