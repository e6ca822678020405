import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import ConfirmButton from '../ui/Confirm';

export default function SignOutButton() {
  const {t} = useWords();
  const {signOut} = useRuntime();
  const {seniors} = useAccount();
  const shown = useSenior();
  const showProblem = useShowProblem();
  const count = seniors
    .filter(({id}) => id !== shown.id)
    .reduce((sum, {copy}) => sum + copy.state.get().waiting, shown.waiting);
  const warning = count > 0 ? `${t('settings.unsent', {count})} ` : '';
  return (
    <ConfirmButton
      icon="logout"
      label={t('settings.signOut')}
      title={t('settings.signOutTitle')}
      text={warning + t('settings.signOutText')}
      action={t('settings.signOutAction')}
      onConfirm={() => signOut().catch(showProblem)}
    />
  );
}
