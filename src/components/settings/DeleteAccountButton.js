import {useTranslation} from 'react-i18next';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useAccount} from '../../hooks/useAccount';
import ConfirmButton from '../ui/Confirm';

export default function DeleteAccountButton() {
  const {t} = useTranslation();
  const {phone, signOut} = useRuntime();
  const {user} = useAccount();
  const showProblem = useShowProblem();
  return (
    <ConfirmButton
      icon="delete-forever"
      label={t('settings.remove.label')}
      title={t('settings.remove.title')}
      text={t(`settings.remove.${user?.role}`)}
      action={t('settings.remove.action')}
      onConfirm={() =>
        phone.account.call('deleteAccount').then(signOut).catch(showProblem)
      }
    />
  );
}
