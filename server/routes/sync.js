import * as z from 'zod';
import {
  isWrongClock,
  requireFormat,
  requireRightClock,
} from '../../domain/authority.js';
import {instant, recordId} from '../../domain/input/fields.js';
import {FORMAT, MOST_WRITES_AT_ONCE} from '../../domain/writes.js';
import {askToUpdate} from '../accounts/oldApps.js';
import {applyWrites} from '../households/changing.js';
import {syncReply} from '../households/syncReply.js';
import {versionsOf} from '../households/watching.js';
import {queryInstant} from '../http/calls.js';
import {sealOfUser} from '../seals.js';
import {puttingBackRoutes} from './puttingBack.js';

const syncRequest = z.object({
  format: z.int().min(1).default(1),
  // Not "version", so that a server of format 1 refuses what it would misread.
  knownVersion: z.int().min(0).default(0),
  sentAt: instant.optional(),
  putsBack: z.boolean().optional(),
  hasMore: z.boolean().optional(),
  writes: z.array(z.looseObject({id: recordId})).max(MOST_WRITES_AT_ONCE),
});

export const syncRoutes = [
  {
    method: 'get',
    path: '/me',
    summary:
      'The user and their versions; with `unless`, waits up to 25 s for those to change',
    query: z.object({
      unless: z.string().optional(),
      sentAt: queryInstant.optional(),
    }),
    async answer({user, query, response}, {db, now, secret, watcher}) {
      // A phone with a wrong clock is told the time at once.
      if (query.unless !== undefined && !isWrongClock(query.sentAt, now())) {
        await watcher.wait(user.id, query.unless, response);
      }
      const versions = (await versionsOf(db, [user.id], now())).get(user.id);
      return {
        user,
        seal: sealOfUser(secret, user),
        ...versions,
        serverAt: now(),
      };
    },
  },
  {
    method: 'post',
    path: '/seniors/:id/sync',
    summary:
      'The app’s own route: apply queued writes and fetch changed records',
    body: syncRequest,
    isBulky: true,
    async answer({user, params: {id: seniorId}, body}, services) {
      const {now} = services;
      const {format, knownVersion: known, writes, hasMore, putsBack} = body;
      if (format < FORMAT) await askToUpdate(services, user);
      requireFormat(format);
      requireRightClock(body.sentAt, now());
      const sync = {knownVersion: known, hasMore, putsBack};
      const request = {seniorId, actorId: user.id, writes, now: now(), sync};
      const outcome = await applyWrites(services, request);
      return syncReply(services, request, outcome);
    },
  },
  ...puttingBackRoutes,
];
