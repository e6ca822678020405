import {actionsFor, stateOfBooking} from '../../domain/care/bookings';
import {useSenior} from '../context/SeniorProvider';
import {useAccount} from './useAccount';
import {useServerData, useServerList} from './useServer';

/** Moves a fetched booking on with the clock, so it needs no fetching again. */
function useUpToDate() {
  const {now} = useSenior();
  const side = useAccount().user?.role === 'caretaker' ? 'caretaker' : 'circle';
  return fetched => {
    const booking = {
      ...fetched,
      state: fetched.state === 'active' ? 'accepted' : fetched.state,
    };
    return {
      ...booking,
      state: stateOfBooking(booking, now),
      actions: actionsFor(booking, side, now),
    };
  };
}

export function useBookings() {
  const query = useServerList(['bookings']);
  const upToDate = useUpToDate();
  return {...query, data: query.data?.map(upToDate)};
}

export function useBooking(id) {
  const query = useServerData(['booking', id]);
  const upToDate = useUpToDate();
  return {...query, data: query.data && upToDate(query.data)};
}
