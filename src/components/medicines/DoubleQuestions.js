import {possibleDoubles} from '../../../domain/medicines/namesakes';
import {latestOf} from '../../../domain/medicines/prescriptions';
import {prescriptionText} from '../../../domain/wording/prescription';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import ConfirmButton from '../ui/Confirm';

/** Two medicines with one name, as when two phones each added it while offline. */
export default function DoubleQuestions() {
  const {t} = useWords();
  const {household, now, manages} = useSenior();
  const write = useWrite();
  return possibleDoubles(household, now).map(pair => {
    const {name} = latestOf(pair[0]);
    const [first, second] = pair.map(one =>
      prescriptionText(latestOf(one), now),
    );
    const medicineIds = pair.map(({id}) => id);
    return (
      <Callout
        key={medicineIds.join()}
        testID="double"
        tone="bad"
        title={t('double.title', {name})}
        text={t('double.text', {first, second})}>
        {manages &&
          medicineIds.map((medicineId, index) => (
            <ConfirmButton
              key={medicineId}
              label={t(index === 0 ? 'double.stopFirst' : 'double.stopSecond')}
              title={t('editor.stop.title', {name})}
              text={`${[first, second][index]} ${t('editor.stop.text')}`}
              action={t('editor.stop.action')}
              onConfirm={() =>
                write('editMedicine', {medicineId, changes: {active: false}})
              }
            />
          ))}
        {manages && (
          <Button
            steady
            tone="plain"
            label={t('editor.double.action')}
            onPress={() => write('keepBoth', {medicineIds})}
          />
        )}
      </Callout>
    );
  });
}
