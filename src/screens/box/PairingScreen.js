import {useState} from 'react';
import BluetoothStep from '../../components/box/BluetoothStep';
import CodeStep from '../../components/box/CodeStep';
import ScanStep from '../../components/box/ScanStep';
import PracticeBoxButton from '../../components/practice/PracticeBoxButton';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import Steps from '../../components/ui/Steps';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {usePairing} from '../../hooks/usePairing';

export default function PairingScreen({navigation}) {
  const {t} = useWords();
  const [found, setFound] = useState(null);
  const {via, link, readiness, choosePractice} = usePairing();
  const [isNew] = useState(!useSenior().household.box);
  const step = (readiness !== 'ready' && 1) || (found ? 3 : 2);
  return (
    <Screen title={t('pairing.title')} subtitle={t('pairing.subtitle')}>
      <Steps step={step} total={3} />
      {step === 1 && <BluetoothStep link={link} readiness={readiness} />}
      {step === 2 && <ScanStep link={link} via={via} onChoose={setFound} />}
      {step === 3 && (
        <CodeStep
          via={via}
          found={found}
          onPaired={() => navigation.popTo('Box', {isNew})}
        />
      )}
      {choosePractice && !found && (
        <Button
          tone="plain"
          label={t('pairing.usePractice')}
          onPress={choosePractice}
        />
      )}
      {via === 'practice' && <PracticeBoxButton />}
    </Screen>
  );
}
