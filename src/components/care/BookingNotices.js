import {bookingNoticeText} from '../../../domain/wording/notices';
import {useAccount} from '../../hooks/useAccount';
import UnreadNotices from '../today/UnreadNotices';

export default function BookingNotices() {
  const notices = useAccount()
    .bookingNotices.filter(
      (notice, index, all) =>
        all.find(({bookingId}) => bookingId === notice.bookingId) === notice,
    )
    // A caretaker's home lists the requests themselves.
    .filter(({state}) => state !== 'requested');
  const lookOf = notice => ({
    ...bookingNoticeText(notice),
    tone: notice.state === 'accepted' ? 'good' : 'warn',
  });
  return <UnreadNotices source="bookings" notices={notices} lookOf={lookOf} />;
}
