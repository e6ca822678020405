import {needsPhoneToOpen, unlockedFilledLids} from '../../../domain/box/locks';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';
import ConfirmButton from '../ui/Confirm';

/** Locks every filled compartment, after a warning for any that could not open by itself. */
export default function LockAllButton({tone, onDone}) {
  const {t} = useWords();
  const {household} = useSenior();
  const write = useWrite();
  const lids = unlockedFilledLids(household);
  const lock = async () => (await write('lockLids', {lids})) && onDone?.();
  const stuck = lids.filter(no => needsPhoneToOpen(household, no));
  if (lids.length === 0) return null;
  return stuck.length > 0 ? (
    <ConfirmButton
      isMain
      tone={tone}
      icon="lock"
      label={t('box.lockAll')}
      title={t('box.basic.lockTitle')}
      text={`${t('box.basic.lockWhich', {list: stuck.join(', ')})} ${t('box.basic.lockText')}`}
      action={t('box.basic.lockAction')}
      onConfirm={lock}
    />
  ) : (
    <Button
      grow
      steady
      tone={tone}
      icon="lock"
      label={t('box.lockAll')}
      onPress={lock}
    />
  );
}
