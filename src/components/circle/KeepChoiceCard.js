import {useWords} from '../../context/WordsProvider';
import Card from '../ui/Card';
import ConfirmButton from '../ui/Confirm';
import Text from '../ui/Text';

/** Asks a senior which of two profiles is to be theirs. */
export default function KeepChoiceCard({offer, busy, onKeep}) {
  const {t} = useWords();
  const {choice, invitedBy} = offer;
  const fate = choice.deletesOwn ? 'deletesOwn' : 'leavesOwn';
  const button = (keep, outcome, count) => (
    <ConfirmButton
      tone="info"
      busy={busy}
      label={t(`join.keep.${keep}`, {invitedBy, count})}
      title={t(`join.${outcome}.title`, {invitedBy})}
      text={t(`join.${outcome}.text`, {invitedBy})}
      action={t(`join.${outcome}.action`)}
      onConfirm={() => onKeep(keep)}
    />
  );
  return (
    <Card title={t('join.keep.title')}>
      <Text>{t('join.keep.text')}</Text>
      {button('invited', fate, choice.invitedMedicines)}
      {button('own', 'bringsInviter', choice.ownMedicines)}
    </Card>
  );
}
