import {useNavigation} from '@react-navigation/native';
import {useShowProblem} from '../../context/ProblemProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useSignIn} from '../../hooks/useSignIn';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import PhoneTroubleCards from './PhoneTroubleCards';
import WarningCards from './WarningCards';

export default function SyncCards() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {link, user} = useAccount();
  const {copy, waiting, refusals, isLost} = useSenior();
  const {requestCode} = useSignIn();
  const showProblem = useShowProblem();
  const kept = t('sync.waiting', {count: waiting});
  const signInAgain = () =>
    requestCode(user.email ?? user.phone).then(
      sent => navigate('SignInAgain', sent),
      showProblem,
    );
  return (
    <>
      <PhoneTroubleCards />
      <WarningCards />
      {refusals.length > 0 && (
        <Callout
          tone="bad"
          title={t('sync.refused', {count: refusals.length})}
          text={[...new Set(refusals.map(({message}) => message))].join(
            '\n\n',
          )}>
          <Button
            tone="plain"
            label={t('common.ok')}
            onPress={() => copy.dismissRefusals()}
          />
        </Callout>
      )}
      {link === 'offline' && !isLost && (
        <Callout
          tone="plain"
          icon="cloud-off-outline"
          title={t('sync.offline')}
          text={kept}
        />
      )}
      {link.startsWith('update') && (
        <Callout
          tone="bad"
          icon="update"
          title={t(`sync.${link}`)}
          text={t(`refusal.${link}`)}
        />
      )}
      {link === 'expired' && (
        <Callout title={t('sync.expired')} text={kept}>
          <Button label={t('welcome.send')} onPress={signInAgain} />
        </Callout>
      )}
    </>
  );
}
