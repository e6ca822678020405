import {useState} from 'react';
import {medicineIn} from '../../../domain/box/compartments';
import {stockEntry} from '../../../domain/input/doseEntries';
import {asItStands} from '../../../domain/medicines/prescriptions';
import {amountText, nameText} from '../../../domain/wording/amounts';

import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import Field from '../form/Field';
import LeaveGuard from '../form/LeaveGuard';
import Submit from '../form/Submit';
import Button from '../ui/Button';
import Text from '../ui/Text';
import OpenLids from './OpenLids';

/** Filling and counting one lid. With `leaves`, the screen closes afterwards. */
export default function CountStep({no, leaves, onDone}) {
  const {t} = useWords();
  const {copy, household, now} = useSenior();
  const [medicine] = useState(() => asItStands(medicineIn(household, no), now));
  const [isSaved, setSaved] = useState(false);
  const {id: medicineId, unit, stock} = medicine;
  const finish = leaves ? () => setSaved(true) : onDone;
  const entry = useEntry(stockEntry(unit), {amount: ''}, async ({amount}) => {
    await copy.write('countLid', {no, medicineId, amount});
    finish();
  });
  return (
    <>
      <OpenLids lids={[no]} purpose="fill">
        <Text variant="strong">
          {t('handling.fill.putIn', {name: nameText(medicine), no})}
        </Text>
        <Field
          form={entry.form}
          name="amount"
          label={t('refill.count')}
          hint={t('refill.countHint', {
            context: stock === null ? 'first' : undefined,
            amount: amountText({amount: stock ?? 0, unit}),
          })}
          inputMode="decimal"
          autoFocus
        />
        <Submit
          entry={entry}
          steady
          label={t(leaves ? 'refill.finish' : 'common.next')}
        />
      </OpenLids>
      <Button
        steady
        tone="plain"
        label={t(leaves ? 'refill.cancel' : 'handling.skip')}
        onPress={finish}
      />
      <LeaveGuard form={entry.form} isSaved={isSaved} />
    </>
  );
}
