import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {doseToRelease} from '../../../domain/box/locks';
import {stateOf} from '../../../domain/doses/timeline';
import RefillCount from '../../components/box/RefillCount';
import RefillDoseQuestion from '../../components/box/RefillDoseQuestion';
import PracticeBoxButton from '../../components/practice/PracticeBoxButton';
import Screen from '../../components/ui/Screen';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';

export default function RefillScreen({route}) {
  const {t} = useTranslation();
  const {now} = useRuntime();
  const {copy, household} = useSenior();
  const [pending, setPending] = useState(null);
  const [isSaved, setSaved] = useState(false);
  const {no} = route.params;

  // Leaving by any way ends the refill, or the next opening would not be a dose.
  useEffect(
    () => () => void copy.write('finishRefill', {no}).catch(() => {}),
    [copy, no],
  );

  async function finish(count) {
    await copy.write('finishRefill', {no, ...count});
    setSaved(true);
  }

  // The answer comes first: a dose taken during the refill is not in the count.
  function onCounted(count) {
    const dose = doseToRelease(copy.household, no, now());
    const isOpen = dose && ['due', 'missed'].includes(stateOf(dose, now()));
    return isOpen ? setPending({count, dose}) : finish(count);
  }

  return (
    <Screen title={t('refill.title')} subtitle={t('box.compartment', {no})}>
      {household.box && (
        <RefillCount
          no={no}
          isCounted={Boolean(pending)}
          isSaved={isSaved}
          onCounted={onCounted}
        />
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
