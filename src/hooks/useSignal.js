import {useSyncExternalStore} from 'react';

export const useSignal = ({subscribe, get}) =>
  useSyncExternalStore(subscribe, get);
