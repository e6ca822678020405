import {useState} from 'react';
import Button from '../ui/Button';

/** Fields that most people never need, behind a button until they are asked for. */
export default function Disclosure({label, isOpen, children}) {
  const [wasOpened, setOpened] = useState(isOpen);
  if (isOpen && !wasOpened) setOpened(true);
  return wasOpened ? (
    children
  ) : (
    <Button
      tone="plain"
      icon="chevron-down"
      label={label}
      onPress={() => setOpened(true)}
    />
  );
}
