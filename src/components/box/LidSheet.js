import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {needsPhoneToOpen, unlockRefusal} from '../../../domain/box/locks';
import {ringsByItself} from '../../../domain/box/view';
import {nameText} from '../../../domain/wording/amounts';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useBoxStatus} from '../../hooks/useBoxStatus';
import {useWrite} from '../../hooks/useWrite';
import {LOCK_LOOKS, lockText, waitingText} from '../../utils/lidText';
import {stockText} from '../../utils/medicineText';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

/** One compartment, with all that can be done about it. */
export default function LidSheet({view, onClose}) {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {household, now} = useSenior();
  const {pairing, isConnected} = useBoxStatus();
  const write = useWrite();
  const [question, setQuestion] = useState(null);
  const {no, medicine, leftover, lock, lockChosen, waiting} = view;
  const held = leftover ?? medicine;
  const setLock = on => write('setLock', {no, on});
  const handle = purpose => () => {
    onClose();
    navigate('Handling', {
      purpose,
      lids: [no],
      isConfirmed: purpose === 'fill',
    });
  };

  function toggleLock() {
    const refusal = lockChosen && unlockRefusal(household, no, now);
    if (refusal) {
      const text = `${refusal.message} ${t('box.tooEarly.text')}`;
      return setQuestion({
        title: t('box.tooEarly.title'),
        text,
        action: t('refill.title'),
        onYes: handle('fill'),
      });
    }
    if (lockChosen || !needsPhoneToOpen(household, no))
      return setLock(!lockChosen);
    return setQuestion({
      title: t('box.basic.lockTitle'),
      text: t('box.basic.lockText'),
      action: t('box.basic.lockAction'),
      onYes: () => setLock(true).then(() => setQuestion(null)),
    });
  }

  if (question) {
    return (
      <Sheet
        title={question.title}
        closeLabel={t('common.cancel')}
        onClose={() => setQuestion(null)}>
        <Text>{question.text}</Text>
        <Button label={question.action} onPress={question.onYes} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('box.compartment', {no})} onClose={onClose}>
      <Text variant="strong">
        {held ? nameText(held) : t('box.noMedicine')}
      </Text>
      {held && (
        <Text muted>
          {leftover ? t('box.leftover.text') : stockText(household, held, now)}
        </Text>
      )}
      <Badge {...LOCK_LOOKS[lock]} label={lockText(household, view, now)} />
      {medicine &&
        !waiting.includes('plan') &&
        !ringsByItself(household, medicine) && (
          <Text>{t('box.basic.needsPhone')}</Text>
        )}
      <Button
        icon={lockChosen ? 'lock-open-variant' : 'lock'}
        label={t(lockChosen ? 'box.unlock' : 'box.lockIt')}
        onPress={toggleLock}
      />
      {leftover ? (
        <Button
          tone="info"
          icon="archive-remove"
          label={t('handling.empty.label')}
          onPress={handle('empty')}
        />
      ) : (
        medicine && (
          <Button
            tone="info"
            icon="pill-multiple"
            label={t('refill.title')}
            onPress={handle('fill')}
          />
        )
      )}
      <Button
        tone="info"
        icon="bell-ring"
        label={t('box.testAlert')}
        onPress={() => write('requestAlert', {no})}
      />
      {waiting.length > 0 && (
        <Callout
          role="status"
          icon="timer-sand"
          title={waitingText(view)}
          text={pairing && !isConnected ? t('box.away') : undefined}
        />
      )}
    </Sheet>
  );
}
