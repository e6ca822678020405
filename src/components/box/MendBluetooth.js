import {useShowProblem} from '../../context/ProblemProvider';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** The button that mends a problem with the phone's Bluetooth, if there is one. */
export default function MendBluetooth({link, problem}) {
  const {t} = useWords();
  const showProblem = useShowProblem();
  if (problem === 'off') {
    return link.canTurnOn ? (
      <Button
        icon="bluetooth"
        label={t('pairing.turnOn')}
        onPress={() => link.turnOn().catch(showProblem)}
      />
    ) : (
      <Text>{t('pairing.turnOnByHand')}</Text>
    );
  }
  return (
    ['denied', 'locationOff'].includes(problem) && (
      <Button
        icon="cog"
        label={t('pairing.openSettings')}
        onPress={() => link.openSettings(problem).catch(showProblem)}
      />
    )
  );
}
