import * as z from 'zod';
import {requireBookableTimes} from '../../domain/care/bookings.js';
import {caretakerProfile, searchWith} from '../../domain/input/care.js';
import {Refusal, accept} from '../../domain/refusal.js';
import {
  findCaretaker,
  ownCaretaker,
  saveCaretaker,
  savePhoto,
} from '../care/caretakers.js';
import {photoOfCall} from '../care/photos.js';
import {searchCaretakers} from '../care/search.js';
import {cursorOfCall, householdOfCall, queryInstant} from '../http/calls.js';

const PAGE = 20;

const fields = searchWith(queryInstant);
const search = fields.extend({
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
    async answer(call, {db}) {
      const row = await findCaretaker(db, caretakerIdOf(call));
      if (!row) throw new Refusal('notFound');
      return ownCaretaker(row);
    },
  },
  {
    method: 'put',
    path: '/caretakers/me',
    async answer(call, services) {
      const userId = caretakerIdOf(call);
      return ownCaretaker(
        await saveCaretaker(
          services,
          userId,
          accept(caretakerProfile, call.body),
        ),
      );
    },
  },
  {
    method: 'put',
    path: '/caretakers/me/photo',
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
    async answer(call, services) {
      const {profile} = await householdOfCall(call, services, {manages: true});
      const wanted = accept(search, call.query);
      requireBookableTimes(wanted, services.now());
      if (!profile.area) throw new Refusal('noArea');
      const page = {size: PAGE, cursor: cursorOfCall(call)};
      return searchCaretakers(services.db, profile.area.geohash, wanted, page);
    },
  },
];
