import {bookingNoticeText} from '../../../domain/wording/bookings';
import {useRuntime} from '../../context/RuntimeProvider';
import {useAccount} from '../../hooks/useAccount';
import UnreadNotices from '../today/UnreadNotices';

export default function BookingNotices() {
  const {now} = useRuntime();
  const notices = useAccount()
    .bookingNotices.filter(
      (notice, index, all) =>
        all.find(({bookingId}) => bookingId === notice.bookingId) === notice,
    )
    // A caretaker's home lists the requests themselves.
    .filter(({state}) => state !== 'requested')
    // Once it starts, the visit is on the day's timeline.
    .filter(({state, start}) => state !== 'accepted' || start > now());
  const lookOf = notice => ({
    ...bookingNoticeText(notice),
    tone: notice.state === 'accepted' ? 'good' : 'warn',
  });
  return <UnreadNotices source="bookings" notices={notices} lookOf={lookOf} />;
}
