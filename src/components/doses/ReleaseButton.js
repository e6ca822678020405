import {doseToRelease} from '../../../domain/box/locks';
import {compartmentView} from '../../../domain/box/view';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';
import Text from '../ui/Text';

/** A basic box stays locked until the phone unlocks it for these doses. */
export default function ReleaseButton({doses}) {
  const {t} = useWords();
  const {household, now, manages} = useSenior();
  const write = useWrite();
  if (!household.box?.basic || !manages) return null;
  const viewOf = ({compartment: no}) => compartmentView(household, no, now);
  const locked = doses.filter(
    dose =>
      dose.compartment &&
      viewOf(dose).lockChosen &&
      doseToRelease(household, dose.compartment, now)?.id === dose.id,
  );
  if (locked.length === 0) return null;
  const lids = {
    count: locked.length,
    list: locked.map(dose => dose.compartment).join(', '),
  };
  if (locked.every(({released}) => released)) {
    const isOpen = locked.every(dose => viewOf(dose).lock === 'unlocked');
    return (
      <Text variant="strong">
        {t(isOpen ? 'box.released' : 'box.releasing', lids)}
      </Text>
    );
  }
  return (
    <Button
      steady
      tone="info"
      icon="lock-open-variant"
      label={t('box.release', lids)}
      onPress={() =>
        locked.forEach(({id}) => write('releaseDose', {doseId: id}))
      }
    />
  );
}
