import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useAccount} from '../hooks/useAccount';

const defaultOptions = {queries: {retry: false, networkMode: 'always'}};

/** Caches what needs a connection, and fetches it again on news or reconnection. */
export function ServerDataProvider({children}) {
  const [client] = useState(() => new QueryClient({defaultOptions}));
  const {user, newsVersion, link} = useAccount();
  const isSignedIn = Boolean(user);
  useEffect(() => {
    if (!isSignedIn) client.clear();
    else if (link === 'online') client.invalidateQueries();
  }, [client, isSignedIn, newsVersion, link]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
