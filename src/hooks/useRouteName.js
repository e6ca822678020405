import {NavigationContainerRefContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** The name of the screen on show, for what stands outside every screen. */
export function useRouteName() {
  const navigation = useContext(NavigationContainerRefContext);
  return useSyncExternalStore(
    useCallback(
      changed => navigation.addListener('state', changed),
      [navigation],
    ),
    () => (navigation.isReady() ? navigation.getCurrentRoute().name : 'Tabs'),
  );
}
