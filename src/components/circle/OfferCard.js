import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';

/** Whose circle a code is for, and in what role. */
export default function OfferCard({offer, busy, onAgree, onDecline}) {
  const {t} = useWords();
  const {user} = useAccount();
  const key = `join.${offer.role}`;
  return (
    <Card title={t(`${key}.title`, offer)}>
      <Text>{t(`${key}.text`, offer)}</Text>
      {user?.role === 'senior' && (
        <Text variant="strong">{t(`${key}.ifWrong`, offer)}</Text>
      )}
      <Button busy={busy} label={t(`${key}.yes`, offer)} onPress={onAgree} />
      <Button tone="plain" label={t('join.otherCode')} onPress={onDecline} />
    </Card>
  );
}
