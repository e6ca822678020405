import {View} from 'react-native';
import {needsItsTime} from '../../../domain/doses/reports';
import {leftOf, roundsAtHand} from '../../../domain/rounds';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useIsAtBox} from '../../hooks/useIsAtBox';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';

/** One tap for all that remain of a round. A dose that must be asked its time is left out. */
export default function RoundButton({round}) {
  const {t} = useWords();
  const {isCramped} = useLook();
  const {household, now, isOwn} = useSenior();
  const write = useWrite();
  const left = leftOf(round);
  if (left.some(dose => needsItsTime(household, dose, now))) return null;
  return (
    <Button
      steady
      large={!isCramped}
      label={t(isOwn ? 'round.took' : 'round.mark', {count: left.length})}
      onPress={() =>
        left.forEach(dose =>
          write('reportDose', {doseId: dose.id, state: 'taken', shown: dose}),
        )
      }
    />
  );
}

function PinnedButton() {
  const {colors} = useLook();
  const {household, now} = useSenior();
  const {isPresent} = useIsAtBox();
  const [round] = isPresent ? roundsAtHand(household, now) : [];
  return (
    round && (
      <View className="p-1" style={{backgroundColor: colors.card}}>
        <RoundButton round={round} />
      </View>
    )
  );
}

/** Where large text makes a round longer than the screen, its button stays in reach. */
export function RoundFooter() {
  const {isCramped} = useLook();
  const {profile} = useSenior().household;
  return isCramped && profile && <PinnedButton />;
}
