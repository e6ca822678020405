import {useState} from 'react';
import {needsItsTime} from '../../../domain/doses/reports';
import {windowOf} from '../../../domain/doses/timeline';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWrite} from '../../hooks/useWrite';
import SnoozeButton from '../doses/SnoozeButton';
import WhenTaken from '../doses/WhenTaken';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

export default function DoseButtons({dose, children}) {
  const {t} = useWords();
  const {household, now} = useSenior();
  const write = useWrite();
  const [isAskingWhen, setAskingWhen] = useState(false);
  const {opensAt, closesAt} = windowOf(household, dose);
  const timing = (now < opensAt && 'early') || (now >= closesAt && 'past');
  const report = state =>
    write('reportDose', {doseId: dose.id, state, shown: dose});
  if (isAskingWhen) return <WhenTaken dose={dose} />;
  return (
    <>
      {timing && <Callout text={t(`dose.caution.${timing}`)} />}
      {children}
      <Button
        large={!timing}
        tone={timing ? 'warn' : undefined}
        label={t(`dose.action.${timing || 'markTaken'}`)}
        onPress={() =>
          needsItsTime(household, dose, now)
            ? setAskingWhen(true)
            : report('taken')
        }
      />
      <SnoozeButton doses={[dose]} />
      <Button
        tone="plain"
        icon="minus-circle-outline"
        label={t('dose.action.skip')}
        onPress={() => report('skipped')}
      />
    </>
  );
}
