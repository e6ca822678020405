import {Linking} from 'react-native';
import {useShowProblem} from '../../context/ProblemProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';

/** Calls the senior or, for the senior, their family. Nothing if there is no number. */
export default function CallButton({tone}) {
  const {t} = useWords();
  const {household, isOwn} = useSenior();
  const showProblem = useShowProblem();
  const {name, phone, familyPhone} = household.profile;
  const number = isOwn ? familyPhone : phone;
  if (!number) return null;
  return (
    <Button
      steady
      tone={tone}
      icon="phone"
      label={t(isOwn ? 'family.callFamily' : 'family.call', {name})}
      onPress={() =>
        Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(
          showProblem,
        )
      }
    />
  );
}
