import {bookingRating, bookingRequest} from '../../domain/input/care.js';
import {Refusal} from '../../domain/refusal.js';
import {actOnBooking, requestBooking} from '../care/bookingChanges.js';
import {bookingResource, bookingsOf} from '../care/bookings.js';
import {
  householdOfCall,
  idOfCall,
  newestRows,
  pageOf,
  paging,
} from '../http/calls.js';

const PAGE = 100;

async function bookingFor({user}, {db, now}, id) {
  const row = await bookingsOf(db, user, now())
    .where('bookings.id', '=', id)
    .executeTakeFirst();
  if (!row) throw new Refusal('notFound');
  return bookingResource(row, user, now());
}

const actionRoute = action => ({
  method: 'post',
  path: `/bookings/:id/${action}`,
  summary: `${action[0].toUpperCase()}${action.slice(1)} a booking`,
  body: action === 'rate' ? bookingRating : undefined,
  async answer(call, services) {
    const {
      user,
      params: {id},
    } = call;
    await actOnBooking(services, {id, user, action, rating: call.body});
    return bookingFor(call, services, id);
  },
});

export const bookingRoutes = [
  {
    method: 'post',
    path: '/seniors/:id/bookings',
    summary: 'Request a booking',
    body: bookingRequest,
    status: 201,
    async answer(call, services) {
      const {profile: senior} = await householdOfCall(call, services, {
        manages: true,
      });
      const request = call.body;
      const id = idOfCall(call, services);
      await services.spend('bookingRequests', call.user.id);
      await requestBooking(services, {
        id,
        requesterId: call.user.id,
        senior,
        request,
      });
      return bookingFor(call, services, id);
    },
  },
  {
    method: 'get',
    path: '/bookings',
    summary: 'List the caller’s bookings, latest start first',
    query: paging,
    async answer(call, {db, now}) {
      const rows = await newestRows(
        bookingsOf(db, call.user, now()),
        call,
        PAGE,
        ['start', 'bookings.id'],
      );
      const items = rows.map(row => bookingResource(row, call.user, now()));
      return pageOf(items, PAGE, ({start}) => start);
    },
  },
  {
    method: 'get',
    path: '/bookings/:id',
    summary: 'One booking',
    answer: (call, services) => bookingFor(call, services, call.params.id),
  },
  ...['accept', 'decline', 'cancel', 'rate'].map(actionRoute),
];
