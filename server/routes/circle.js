import * as z from 'zod';
import {INVITABLE_ROLES} from '../../domain/circle.js';
import {invitationEntry, newProfile} from '../../domain/input/people.js';
import {acceptInvitation, addHousehold, invite} from '../households/circles.js';
import {recordsVisibleTo} from '../households/records.js';
import {householdOfCall, idOfCall} from '../http/calls.js';

const invitation = z.object({role: z.enum(INVITABLE_ROLES).default('family')});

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
    path: '/invites/accept',
    summary: 'Join a circle; returns {seniorId, userId, role}',
    body: invitationEntry,
    async answer({user, body}, services) {
      await services.spend('invitationTries', user.id);
      return acceptInvitation(services, body.code, user);
    },
  },
];
