import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {doseToRelease} from '../../../domain/box/locks';
import {stateOf} from '../../../domain/doses/timeline';
import RefillCount from '../../components/box/RefillCount';
import RefillDoseQuestion from '../../components/box/RefillDoseQuestion';
import PracticeBoxButton from '../../components/practice/PracticeBoxButton';
import Screen from '../../components/ui/Screen';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';

export default function RefillScreen({navigation, route}) {
  const {t} = useTranslation();
  const {now} = useRuntime();
  const {copy, household} = useSenior();
  const [pending, setPending] = useState(null);
  const {no} = route.params;

  async function finish(count) {
    await copy.write('finishRefill', {no, ...count});
    navigation.goBack();
  }

  // The answer comes first: a dose taken during the refill is not in the count.
  function onCounted(count) {
    const dose = doseToRelease(copy.household, no, now());
    const isOpen = dose && ['due', 'missed'].includes(stateOf(dose, now()));
    return isOpen ? setPending({count, dose}) : finish(count);
  }

  return (
    <Screen title={t('refill.title')} subtitle={t('box.compartment', {no})}>
      {household.box && !pending && (
        <RefillCount no={no} onCounted={onCounted} />
      )}
      {pending && (
        <RefillDoseQuestion
          dose={pending.dose}
          onAnswered={() => finish(pending.count)}
        />
      )}
      <PracticeBoxButton />
    </Screen>
  );
}
