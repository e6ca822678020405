import {useRuntime} from '../context/RuntimeProvider';
import {phoneRegion} from '../services/device/locale';

export function useSignIn() {
  const runtime = useRuntime();
  return {
    /** Resolves to what the code screen needs to know. */
    async requestCode(contact) {
      const {codesInTerminal} = await runtime.api.about();
      await runtime.api.requestCode({contact, region: phoneRegion()});
      return {contact, codesInTerminal};
    },
    signIn: details => runtime.signIn({...details, region: phoneRegion()}),
  };
}
