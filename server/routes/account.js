import {sql} from 'kysely';
import {readContact} from '../../domain/input/contact.js';
import {codeEntry, preferenceChanges} from '../../domain/input/people.js';
import {accept} from '../../domain/refusal.js';
import {sendCode} from '../accounts/codes.js';
import {deleteAccount} from '../accounts/deleting.js';
import {signIn} from '../accounts/signIn.js';
import {savePreferences} from '../accounts/users.js';

const contactOf = ({contact, region}) =>
  readContact(contact, typeof region === 'string' ? region : undefined);

export const accountRoutes = [
  {
    method: 'get',
    path: '/health',
    isPublic: true,
    async answer(call, {db, settings: {codesInTerminal, practiceBox}}) {
      await sql`select 1`.execute(db);
      return {status: 'ready', codesInTerminal, practiceBox};
    },
  },
  {
    method: 'post',
    path: '/auth/code',
    isPublic: true,
    async answer({body, request}, services) {
      await sendCode(services, contactOf(body), {from: request.ip});
      return {sent: true};
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    isPublic: true,
    async answer({body, request}, services) {
      return signIn(
        services,
        contactOf(body),
        accept(codeEntry, body),
        request.ip,
      );
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    async answer({session}, {sessions}) {
      await sessions.close(session);
      return {signedOut: true};
    },
  },
  {
    method: 'patch',
    path: '/me',
    answer: ({user, body}, {db}) =>
      savePreferences(db, user.id, accept(preferenceChanges, body)),
  },
  {
    method: 'delete',
    path: '/me',
    async answer({user}, services) {
      await deleteAccount(services, user);
      return {deleted: true};
    },
  },
];
