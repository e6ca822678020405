import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useRuntime} from '../context/RuntimeProvider';

/** One answer of the API, by its method's name and arguments. */
export function useServerData(queryKey, options) {
  const {account} = useRuntime().phone;
  return useQuery({
    queryKey,
    queryFn: () => account.call(...queryKey),
    ...options,
  });
}

/** A list that comes in pages. Its `data` is every item so far. */
export function useServerList(queryKey, {from, ...options} = {}) {
  const {account} = useRuntime().phone;
  return useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => account.call(...queryKey, pageParam),
    initialPageParam: from,
    getNextPageParam: ({next}) => next,
    select: ({pages}) => pages.flatMap(({items}) => items),
    ...options,
  });
}

/** Makes a change on the server, after which everything shown is fetched again. */
export function useServerChange() {
  const {account} = useRuntime().phone;
  const client = useQueryClient();
  return (...call) =>
    account.call(...call).finally(() => client.invalidateQueries());
}
