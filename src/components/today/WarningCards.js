import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

/** What the phone has lost, moved or put back. Each stays until it is dismissed. */
export default function WarningCards() {
  const {t} = useWords();
  const {account} = useRuntime().phone;
  return useAccount().warnings.map(({id, title, text}) => (
    <Callout key={id} title={title} text={text}>
      <Button
        tone="plain"
        label={t('common.ok')}
        onPress={() => account.dismissWarning(id)}
      />
    </Callout>
  ));
}
