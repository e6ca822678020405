import {useState} from 'react';
import {extraDoseEntry} from '../../../domain/input/doseEntries';
import {limitPassed} from '../../../domain/medicines/asNeeded';
import {usualAmount} from '../../../domain/medicines/prescriptions';
import {toWall} from '../../../domain/time';
import {isSame} from '../../../domain/versions';
import {quantityText, sentenceText} from '../../../domain/wording/amounts';
import {dosingText} from '../../../domain/wording/prescription';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useDates} from '../../hooks/useDates';
import {useEntry} from '../../hooks/useEntry';
import {asNeededText} from '../../utils/medicineText';
import AmountField from '../form/AmountField';
import Disclosure from '../form/Disclosure';
import MomentField from '../form/MomentField';
import Submit from '../form/Submit';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import Text from '../ui/Text';

/** Records a dose outside the schedules. One past a limit is warned against first. */
export default function ExtraDoseForm({medicine, onDone}) {
  const {t} = useWords();
  const {now: clock} = useRuntime();
  const {copy, household, zone, now} = useSenior();
  const {earliest} = useDates();
  const {id: medicineId, unit, asNeeded, instructions} = medicine;
  const [openedAt] = useState(() => toWall(clock(), zone));
  const [warned, setWarned] = useState(null);
  const record = fields =>
    copy.write('takeExtraDose', {medicineId, ...fields}).then(onDone);

  const entry = useEntry(
    extraDoseEntry(unit, zone, earliest),
    {amount: quantityText(usualAmount(medicine)), at: openedAt},
    ({amount, at}) => {
      const takenAt = isSame(toWall(at, zone), openedAt) ? clock() : at;
      const dose = {medicineId, amount, dueAt: takenAt};
      const limit = asNeeded && limitPassed(copy.household, asNeeded, dose);
      return limit
        ? setWarned({limit, fields: {amount, takenAt}})
        : record({amount, takenAt});
    },
  );

  function recordAnyway() {
    setWarned(null);
    entry.attempt(() => record(warned.fields));
  }

  return (
    <>
      {asNeeded ? (
        <>
          <Text>
            {`${dosingText(medicine, now)} ${sentenceText(instructions)}`.trim()}
          </Text>
          <Text variant="strong">{asNeededText(household, medicine, now)}</Text>
        </>
      ) : (
        <Callout text={t('extra.unplanned')} />
      )}
      {warned ? (
        <Callout
          role="alert"
          tone="bad"
          title={t(`extra.${warned.limit}`)}
          text={t('extra.warning')}>
          <Button label={t('extra.notTaken')} onPress={onDone} />
          <Button
            tone="plain"
            label={t('extra.anyway')}
            onPress={recordAnyway}
          />
        </Callout>
      ) : (
        <>
          <AmountField
            form={entry.form}
            name="amount"
            unit={unit}
            label={t('editor.amount')}
          />
          <Disclosure label={t('extra.earlier')}>
            <MomentField form={entry.form} name="at" earliest={earliest} />
          </Disclosure>
          <Submit entry={entry} label={t('extra.record')} />
        </>
      )}
    </>
  );
}
