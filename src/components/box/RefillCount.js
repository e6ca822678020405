import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {compartmentView} from '../../../domain/box/view';
import {stockEntry} from '../../../domain/input/doseEntries';
import {amountText} from '../../../domain/wording/amounts';
import {useSenior} from '../../context/SeniorProvider';
import {useEntry} from '../../hooks/useEntry';
import {useWrite} from '../../hooks/useWrite';
import Field from '../form/Field';
import LeaveGuard from '../form/LeaveGuard';
import Submit from '../form/Submit';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import Card from '../ui/Card';
import SwitchRow from '../ui/SwitchRow';
import Text from '../ui/Text';

const NO_COUNT = z.object({});

function stageOf({refilling, waiting, lock}) {
  if (!refilling) return 'ended';
  const isOpen =
    lock !== 'locked' && lock !== 'unknown' && !waiting.includes('refill');
  return isOpen ? 'open' : 'waiting';
}

export default function RefillCount({no, isCounted, isSaved, onCounted}) {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  const write = useWrite();
  const view = compartmentView(household, no, now);
  const {medicine} = view;
  const entry = useEntry(
    medicine ? stockEntry(medicine.unit) : NO_COUNT,
    {amount: ''},
    ({amount}) => onCounted({medicineId: medicine?.id, amount}),
  );
  const stage = stageOf(view);
  const guard = <LeaveGuard key="guard" form={entry.form} isSaved={isSaved} />;
  if (isCounted || isSaved) return guard;
  return (
    <>
      {guard}
      <Callout
        tone={stage === 'open' ? 'good' : 'warn'}
        icon={stage === 'open' ? 'lock-open-check' : 'timer-sand'}
        text={t(`refill.${stage}`, {no})}>
        {stage === 'ended' && (
          <Button
            tone="plain"
            label={t('refill.again')}
            onPress={() => write('startRefill', {no})}
          />
        )}
      </Callout>
      <Card>
        {medicine && (
          <>
            <Text>{t('refill.putIn', medicine)}</Text>
            <Field
              form={entry.form}
              name="amount"
              label={t('refill.count')}
              hint={t('refill.countHint', {
                amount: amountText({
                  amount: medicine.stock ?? 0,
                  unit: medicine.unit,
                }),
              })}
              inputMode="decimal"
            />
          </>
        )}
        {view.refilling && (view.lockChosen || !household.box.basic) && (
          <SwitchRow
            icon="lock"
            title={t('refill.lockAfter')}
            value={view.lockChosen}
            onChange={on => write('setLock', {no, on})}
          />
        )}
        <Submit entry={entry} label={t('refill.finish')} />
        <Button
          tone="plain"
          label={t('refill.cancel')}
          onPress={() => entry.attempt(() => onCounted({}))}
        />
      </Card>
    </>
  );
}
