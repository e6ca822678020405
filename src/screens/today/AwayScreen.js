import OutingCards from '../../components/away/OutingCards';
import TakeAlongCard from '../../components/away/TakeAlongCard';
import PauseCards from '../../components/pauses/PauseCards';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWhose} from '../../hooks/useWhose';

export default function AwayScreen({navigation}) {
  const {t} = useWords();
  const {box} = useSenior().household;
  const whose = useWhose();
  return (
    <Screen title={t('away.title')} subtitle={whose(t('away.subtitle'))}>
      <OutingCards />
      <PauseCards />
      {box && <TakeAlongCard />}
      <Card title={t('away.pause')}>
        <Text>{t('away.pauseText')}</Text>
        <Button
          tone="info"
          icon="pause"
          label={t('pauses.all')}
          onPress={() => navigation.replace('Pause')}
        />
      </Card>
    </Screen>
  );
}
