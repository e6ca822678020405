import {useTranslation} from 'react-i18next';
import {noticesFor} from '../../../domain/notices';
import {noticeText} from '../../../domain/wording/notices';
import {useSenior} from '../../context/SeniorProvider';
import {useAccount} from '../../hooks/useAccount';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

const MOST_SHOWN = 3;
// Today has its own cards for these, which stay until the cause is gone.
const SHOWN_ELSEWHERE = ['refill', 'boxBehind'];

export default function NoticeCards() {
  const {t} = useTranslation();
  const {user, readNotices, remember} = useAccount();
  const {id: seniorId, household} = useSenior();
  const read = (readNotices[seniorId] ?? []).filter(
    id => household.notices[id],
  );
  return noticesFor(household, user?.id)
    .filter(
      ({id, kind}) => !read.includes(id) && !SHOWN_ELSEWHERE.includes(kind),
    )
    .slice(0, MOST_SHOWN)
    .map(notice => {
      const {title, body} = noticeText(notice, household.profile);
      const markRead = () =>
        remember({
          readNotices: {...readNotices, [seniorId]: [...read, notice.id]},
        });
      return (
        <Callout
          key={notice.id}
          testID="notice"
          icon="bell"
          tone={notice.kind === 'corrected' ? 'good' : 'bad'}
          title={title}
          text={body}>
          <Button tone="plain" label={t('common.ok')} onPress={markRead} />
        </Callout>
      );
    });
}
