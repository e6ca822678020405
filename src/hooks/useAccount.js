import {useRuntime} from '../context/RuntimeProvider';
import {offersPracticeBox} from '../services/device/host';
import {useSignal} from './useSignal';

export function useAccount() {
  const {phone} = useRuntime();
  const account = useSignal(phone.account.state);
  return {
    ...account,
    ...useSignal(phone.state),
    hasPracticeBox: Boolean(account.user) && offersPracticeBox(account),
    remember: changes => phone.account.save(changes),
  };
}
