import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useBoxStatus} from '../../hooks/useBoxStatus';
import Callout from '../ui/Callout';
import MendBluetooth from './MendBluetooth';

/** Says why changes are not reaching the box at once. */
export default function BoxStatus() {
  const {t} = useWords();
  const {household, box} = useSenior();
  const {pairing, isConnected, problem} = useBoxStatus();
  if (!household.box || isConnected) return null;
  const explains =
    problem && !['outOfRange', 'dropped', 'needsCode'].includes(problem);
  const notes = [
    explains && t(`box.problem.${problem}`),
    household.box.basic && t('box.basic.unheard'),
  ];
  return (
    <Callout
      tone={pairing ? 'warn' : 'plain'}
      icon="bluetooth-off"
      title={t(pairing ? 'box.away' : 'box.remote')}
      text={notes.filter(Boolean).join(' ') || undefined}>
      {pairing && (
        <MendBluetooth link={box.links[pairing.via]} problem={problem} />
      )}
    </Callout>
  );
}
