import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

/** Shows both sides of a refused edit. `edited` is from useEditedVersion. */
export default function ConflictSheet({edited, onSave, onLeave}) {
  const {t} = useWords();
  if (!edited.conflict) return null;
  return (
    <Sheet
      title={t('conflict.title')}
      closeLabel={t('common.leave.stay')}
      onClose={edited.close}>
      <Text>{edited.conflict.text}</Text>
      <Button
        label={t('conflict.theirs')}
        onPress={() => {
          edited.close();
          onLeave();
        }}
      />
      <Button
        tone="warn"
        label={t('conflict.mine')}
        onPress={() => {
          edited.overrule();
          onSave();
        }}
      />
    </Sheet>
  );
}
