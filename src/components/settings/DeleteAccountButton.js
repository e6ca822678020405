import {hostsOf} from '../../../domain/circle';
import {SENIOR} from '../../../domain/notices';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import ConfirmButton from '../ui/Confirm';

export default function DeleteAccountButton() {
  const {t} = useWords();
  const {phone, signOut} = useRuntime();
  const {user, seniors} = useAccount();
  const shown = useSenior().household;
  const isInvited = [shown, ...seniors.map(({copy}) => copy.household)].some(
    one => SENIOR(one.members[user?.id] ?? {}) && hostsOf(one).length > 0,
  );
  const showProblem = useShowProblem();
  return (
    <ConfirmButton
      icon="delete-forever"
      label={t('settings.remove.label')}
      title={t('settings.remove.title')}
      text={t(`settings.remove.${isInvited ? 'invited' : user?.role}`)}
      action={t('settings.remove.action')}
      onConfirm={() =>
        phone.account.call('deleteAccount').then(signOut).catch(showProblem)
      }
    />
  );
}
