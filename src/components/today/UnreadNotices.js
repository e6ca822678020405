import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

const MOST_SHOWN = 3;

/** Notices as cards, each until it is read on this phone. */
export default function UnreadNotices({source, notices, lookOf}) {
  const {t} = useWords();
  const {readNotices, remember} = useAccount();
  const read = notices
    .map(({id}) => id)
    .filter(id => readNotices[source]?.includes(id));
  const markRead = id =>
    remember({readNotices: {...readNotices, [source]: [...read, id]}});
  return notices
    .filter(({id}) => !read.includes(id))
    .slice(0, MOST_SHOWN)
    .map(notice => {
      const {title, body, tone} = lookOf(notice);
      return (
        <Callout
          key={notice.id}
          testID="notice"
          icon="bell"
          tone={tone}
          title={title}
          text={body}>
          <Button
            tone="plain"
            label={t('common.ok')}
            steady
            onPress={() => markRead(notice.id)}
          />
        </Callout>
      );
    });
}
