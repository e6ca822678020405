import {useTranslation} from 'react-i18next';
import {doseToRelease} from '../../../domain/box/locks';
import {compartmentView} from '../../../domain/box/view';
import {useSenior} from '../../context/SeniorProvider';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** A basic box stays locked until the phone unlocks it for the dose. */
export default function ReleaseButton({dose}) {
  const {t} = useTranslation();
  const {household, now, manages} = useSenior();
  const write = useWrite();
  const no = dose.compartment;
  if (!household.box?.basic || !no || !manages) return null;
  const {lockChosen, lock} = compartmentView(household, no, now);
  if (!lockChosen || doseToRelease(household, no, now)?.id !== dose.id)
    return null;
  if (dose.released) {
    return (
      <Text variant="strong">
        {t(lock === 'unlocked' ? 'box.released' : 'box.releasing', {no})}
      </Text>
    );
  }
  return (
    <Button
      tone="info"
      icon="lock-open-variant"
      label={t('box.unlockNo', {no})}
      steady
      onPress={() => write('releaseDose', {doseId: dose.id})}
    />
  );
}
