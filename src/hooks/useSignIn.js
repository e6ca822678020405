import {useNavigation} from '@react-navigation/native';
import {useRuntime} from '../context/RuntimeProvider';
import {phoneRegion} from '../services/device/locale';

export function useSignIn() {
  const runtime = useRuntime();
  const {navigate} = useNavigation();
  return {
    /** Resolves to what the code screen needs to know. */
    async requestCode(contact) {
      const {codesInTerminal} = await runtime.api.about();
      await runtime.api.requestCode({contact, region: phoneRegion()});
      return {contact, codesInTerminal};
    },
    /** With `joins`, it goes on to ask for an invitation code. */
    async signIn({joins, ...details}) {
      await runtime.signIn({...details, region: phoneRegion()});
      if (joins) navigate('Join');
    },
  };
}
