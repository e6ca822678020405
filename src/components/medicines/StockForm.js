import {stockEntry} from '../../../domain/input/doseEntries';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import {stockText} from '../../utils/medicineText';
import AmountField from '../form/AmountField';
import Submit from '../form/Submit';
import Text from '../ui/Text';

/** Adds to a medicine's stock, as a "refill", or to its spare, as a "delivery". */
export default function StockForm({medicine, kind, onDone}) {
  const {t} = useWords();
  const {copy, household, now} = useSenior();
  const {id: medicineId, unit} = medicine;
  const entry = useEntry(stockEntry(unit), {amount: ''}, async ({amount}) => {
    await copy.write('moveStock', {medicineId, kind, amount});
    onDone();
  });
  return (
    <>
      <Text muted>{stockText(household, medicine, now)}</Text>
      <AmountField
        form={entry.form}
        name="amount"
        unit={unit}
        label={t(`refill.${kind}.amount`)}
        keyboardType="decimal-pad"
        autoFocus
      />
      <Submit entry={entry} label={t(`refill.${kind}.add`)} />
    </>
  );
}
