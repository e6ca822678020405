import {useWords} from '../../context/WordsProvider';
import {problemText} from '../../utils/problemText';
import Button from './Button';
import Callout from './Callout';
import Text from './Text';

/** The loading, offline, error and "more" states of something from the server. */
export default function Fetched({query, offline, children}) {
  const {t} = useWords();
  const {data, error, isLoading, hasNextPage, isFetchingNextPage} = query;
  return (
    <>
      {isLoading && <Text role="status">{t('common.loading')}</Text>}
      {error && (
        <Callout
          icon="cloud-off-outline"
          text={(error.isAxiosError && offline) || problemText(error)}>
          <Button
            tone="plain"
            label={t('common.retry')}
            onPress={() => query.refetch()}
          />
        </Callout>
      )}
      {data && children(data)}
      {hasNextPage && (
        <Button
          tone="info"
          busy={isFetchingNextPage}
          label={t('common.more')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
