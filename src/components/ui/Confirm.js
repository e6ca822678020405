import {useState} from 'react';
import {useWords} from '../../context/WordsProvider';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

export function ConfirmSheet({
  title,
  text,
  action,
  tone,
  onConfirm,
  onClose,
  closeLabel,
}) {
  const {t} = useWords();
  return (
    <Sheet
      title={title}
      closeLabel={closeLabel ?? t('common.cancel')}
      onClose={onClose}>
      <Text>{text}</Text>
      <Button
        label={action}
        tone={tone}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </Sheet>
  );
}

/** A button for something that cannot be undone, which asks first. */
export default function ConfirmButton({
  label,
  icon,
  name,
  isMain,
  busy,
  tone = isMain ? undefined : 'bad',
  ...question
}) {
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button
        tone={tone}
        label={label}
        aria-label={name}
        icon={icon}
        busy={busy}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          tone={tone}
          {...question}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
