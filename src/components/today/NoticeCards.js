import {isCorrected, noticesFor} from '../../../domain/notices';
import {noticeText} from '../../../domain/wording/notices';
import {useSenior} from '../../context/SeniorProvider';
import {useAccount} from '../../hooks/useAccount';
import UnreadNotices from './UnreadNotices';

// Today has its own cards for these, which stay until the cause is gone.
const SHOWN_ELSEWHERE = ['refill', 'boxBehind', 'paused'];
const GOOD_NEWS = ['corrected', 'resumed'];

export default function NoticeCards() {
  const {user} = useAccount();
  const {id, household} = useSenior();
  return (
    <UnreadNotices
      source={id}
      notices={noticesFor(household, user?.id).filter(
        notice =>
          !SHOWN_ELSEWHERE.includes(notice.kind) &&
          !isCorrected(household, notice),
      )}
      lookOf={notice => ({
        ...noticeText(notice, household.profile),
        tone: GOOD_NEWS.includes(notice.kind) ? 'good' : 'bad',
      })}
    />
  );
}
