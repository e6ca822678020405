import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {medicineIn} from '../../../domain/box/compartments';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import LockAllButton from '../box/LockAllButton';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import CountStep from './CountStep';

/** Each filled lid in turn, and then an offer to lock them all. */
export default function LoadSteps({lids}) {
  const {t} = useWords();
  const {goBack} = useNavigation();
  const {household} = useSenior();
  const [lastDone, setLastDone] = useState(0);
  const no = lids.find(one => one > lastDone && medicineIn(household, one));
  if (no) {
    return (
      <>
        <Text variant="heading">
          {t('common.step', {step: lids.indexOf(no) + 1, total: lids.length})}
        </Text>
        <CountStep key={no} no={no} onDone={() => setLastDone(no)} />
      </>
    );
  }
  return (
    <Card title={t('handling.load.done')}>
      <Text>{t('handling.load.lockText')}</Text>
      <LockAllButton onDone={goBack} />
      <Button
        steady
        tone="plain"
        label={t('handling.load.finish')}
        onPress={goBack}
      />
    </Card>
  );
}
