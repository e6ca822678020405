import {useNavigation} from '@react-navigation/native';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useVisitedSenior} from '../../hooks/useVisitedSenior';
import AboutCard from '../circle/AboutCard';
import SeniorSwitcher from '../circle/SeniorSwitcher';
import Button, {ButtonRow} from '../ui/Button';

export default function SeniorsInCare() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {profile} = useSenior().household;
  useVisitedSenior();
  return (
    profile && (
      <>
        <SeniorSwitcher />
        <AboutCard />
        <ButtonRow>
          <Button
            grow
            icon="pencil"
            label={t('work.log')}
            onPress={() => navigate('SeniorLog')}
          />
          <Button
            grow
            tone="info"
            icon="pill"
            label={t('work.day', profile)}
            onPress={() => navigate('SeniorDay')}
          />
        </ButtonRow>
      </>
    )
  );
}
