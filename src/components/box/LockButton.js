import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {unlockRefusal} from '../../../domain/box/locks';
import {useSenior} from '../../context/SeniorProvider';
import {useStartRefill} from '../../hooks/useStartRefill';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';
import {ConfirmSheet} from '../ui/Confirm';

export default function LockButton({view: {no, lockChosen, refilling}}) {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  const write = useWrite();
  const startRefill = useStartRefill();
  const [question, setQuestion] = useState(null);
  const setLock = on => write('setLock', {no, on});

  function lock() {
    if (!household.box.basic) return setLock(true);
    return setQuestion({
      title: t('box.basic.lockTitle'),
      text: t('box.basic.lockText'),
      action: t('box.basic.lockAction'),
      onConfirm: () => setLock(true),
    });
  }

  function unlock() {
    const refusal = !refilling && unlockRefusal(household, no, now);
    if (!refusal) return setLock(false);
    return setQuestion({
      title: t('box.tooEarly.title'),
      text: `${refusal.message} ${t('box.tooEarly.text')}`,
      action: t('refill.title'),
      closeLabel: t('box.tooEarly.keep'),
      onConfirm: () => startRefill(no),
    });
  }

  return (
    <>
      <Button
        grow
        tone="info"
        icon={lockChosen ? 'lock-open-variant' : 'lock'}
        label={t(lockChosen ? 'box.unlock' : 'box.lockIt')}
        aria-label={t(lockChosen ? 'box.unlockNo' : 'box.lockNo', {no})}
        steady
        onPress={lockChosen ? unlock : lock}
      />
      {question && (
        <ConfirmSheet {...question} onClose={() => setQuestion(null)} />
      )}
    </>
  );
}
