import * as z from 'zod';
import {requireBookableTimes} from '../../domain/care/bookings.js';
import {caretakerProfile, searchWith} from '../../domain/input/care.js';
import {Refusal} from '../../domain/refusal.js';
import {
  findCaretaker,
  ownCaretaker,
  saveCaretaker,
  savePhoto,
} from '../care/caretakers.js';
import {photoOfCall} from '../care/photos.js';
import {searchCaretakers} from '../care/search.js';
import {householdOfCall, paging, queryInstant} from '../http/calls.js';

const PAGE = 20;

const fields = searchWith(queryInstant);
const search = fields.extend({
  ...paging.shape,
  services: z
    .string()
    .transform(list => list.split(','))
    .pipe(fields.shape.services),
});

function caretakerIdOf({user}) {
  if (user.role !== 'caretaker') throw new Refusal('notAllowed');
  return user.id;
}

export const caretakerRoutes = [
  {
    method: 'get',
    path: '/caretakers/me',
    summary: 'The caller’s caretaker profile',
    async answer(call, {db}) {
      const row = await findCaretaker(db, caretakerIdOf(call));
      if (!row) throw new Refusal('notFound');
      return ownCaretaker(row);
    },
  },
  {
    method: 'put',
    path: '/caretakers/me',
    summary: 'Set the caller’s caretaker profile',
    body: caretakerProfile,
    async answer(call, services) {
      const userId = caretakerIdOf(call);
      return ownCaretaker(await saveCaretaker(services, userId, call.body));
    },
  },
  {
    method: 'put',
    path: '/caretakers/me/photo',
    summary: 'Set the photo; the body is a JPEG or PNG of at most 10 MB',
    async answer(call, services) {
      const userId = caretakerIdOf(call);
      await services.spend('photos', userId);
      return ownCaretaker(
        await savePhoto(services, userId, await photoOfCall(call)),
      );
    },
  },
  {
    method: 'get',
    path: '/seniors/:id/caretakers',
    summary: 'Search from the senior’s area, nearest first',
    query: search,
    async answer(call, services) {
      const {profile} = await householdOfCall(call, services, {manages: true});
      const wanted = call.query;
      requireBookableTimes(wanted, services.now());
      if (!profile.area) throw new Refusal('noArea');
      const page = {size: PAGE, cursor: wanted.cursor};
      return searchCaretakers(services.db, profile.area.geohash, wanted, page);
    },
  },
];
