import {PHONE_HISTORY} from '../../../domain/household';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useServerList} from '../../hooks/useServer';
import Fetched from '../ui/Fetched';
import Text from '../ui/Text';

function FromServer({kind, isWanted = () => true, rowOf, none}) {
  const {id, household, now} = useSenior();
  const from = `${now - PHONE_HISTORY[kind]}~z`;
  const query = useServerList([kind, id], {from, gcTime: 0});
  return (
    <Fetched query={query}>
      {items => {
        const older = items.filter(
          one => isWanted(one) && !household[kind][one.id],
        );
        return older.length > 0 || query.hasNextPage ? older.map(rowOf) : none;
      }}
    </Fetched>
  );
}

/**
 * The log from before the phone's own history. It is fetched anew once the server
 * has this phone's changes, so that it never shows what was edited or deleted.
 */
export default function OlderEntries(props) {
  const {t} = useWords();
  const {waiting} = useSenior();
  const {link} = useAccount();
  if (link !== 'online')
    return <Text muted>{t(`log.olderOffline.${props.kind}`)}</Text>;
  return waiting > 0 ? (
    <Text muted>{t('common.loading')}</Text>
  ) : (
    <FromServer {...props} />
  );
}
