import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

export default function LeftCircleCard() {
  const {t} = useWords();
  const {leftCircleOf: name, remember} = useAccount();
  return (
    name && (
      <Callout tone="info" icon="account-off" text={t('circle.left', {name})}>
        <Button
          tone="info"
          label={t('common.ok')}
          onPress={() => remember({leftCircleOf: null})}
        />
      </Callout>
    )
  );
}
