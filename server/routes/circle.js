import * as z from 'zod';
import {INVITABLE_ROLES} from '../../domain/circle.js';
import {invitationEntry, newProfile} from '../../domain/input/people.js';
import {recordId} from '../../domain/input/fields.js';
import {PROFILES_TO_KEEP} from '../../domain/joining.js';
import {accept} from '../../domain/refusal.js';
import {addHousehold} from '../households/circles.js';
import {
  acceptInvitation,
  invite,
  previewInvitation,
} from '../households/invitations.js';
import {deleteProfile, removeFromCircle} from '../households/leaving.js';
import {recordsVisibleTo} from '../households/records.js';
import {householdOfCall, idOfCall} from '../http/calls.js';

const invitation = z.object({role: z.enum(INVITABLE_ROLES).default('family')});

const acceptance = invitationEntry.extend({
  keep: z
    .enum(PROFILES_TO_KEEP)
    .optional()
    .describe('Needed if the preview has a `choice`'),
});

export const circleRoutes = [
  {
    method: 'get',
    path: '/seniors',
    summary: 'List the seniors in the caller’s circles',
    async answer({user}, services) {
      const rows = await recordsVisibleTo(
        services,
        user.id,
        'profile',
      ).execute();
      return {items: rows.map(({data}) => data)};
    },
  },
  {
    method: 'post',
    path: '/seniors',
    summary: 'Make a senior’s profile',
    body: newProfile,
    status: 201,
    async answer(call, services) {
      const {db, now} = services;
      const id = idOfCall(call, services);
      const profile = {id, ...call.body};
      await db
        .transaction()
        .execute(trx => addHousehold(trx, profile, call.user, 'family', now()));
      return (await householdOfCall({...call, params: {id}}, services)).profile;
    },
  },
  {
    method: 'delete',
    path: '/seniors/:id',
    summary: 'Delete a profile whose senior has no account',
    async answer(call, services) {
      await householdOfCall(call, services, {manages: true});
      await deleteProfile(services, call.params.id, call.user);
      return {deleted: true};
    },
  },
  {
    method: 'delete',
    path: '/seniors/:id/members/:userId',
    summary: 'Remove a member, or leave; a caretaker’s bookings are cancelled',
    async answer(call, services) {
      await householdOfCall(call, services, {manages: true});
      const {user, params} = call;
      const userId = accept(recordId, params.userId);
      await removeFromCircle(services, {seniorId: params.id, userId, user});
      return {removed: true};
    },
  },
  {
    method: 'post',
    path: '/seniors/:id/invites',
    summary: 'Make an invitation; returns {code, role, expiresAt}',
    body: invitation,
    status: 201,
    async answer(call, services) {
      const household = await householdOfCall(call, services, {manages: true});
      const {role} = call.body;
      await services.spend('invitationsMade', call.user.id);
      return invite(services, household, call.user, role);
    },
  },
  {
    method: 'post',
    path: '/invites/preview',
    summary: 'What a code offers; returns {name, role, invitedBy, choice}',
    body: invitationEntry,
    async answer({user, body}, services) {
      await services.spend('invitationTries', user.id);
      return previewInvitation(services, body.code, user);
    },
  },
  {
    method: 'post',
    path: '/invites/accept',
    summary: 'Join a circle; returns {seniorId, userId, role}',
    body: acceptance,
    async answer({user, body}, services) {
      await services.spend('invitationTries', user.id);
      return acceptInvitation(services, body, user);
    },
  },
];
