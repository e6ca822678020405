import * as z from 'zod';
import {readContact} from '../../domain/input/contact.js';
import {text} from '../../domain/input/fields.js';
import {accountChanges, codeEntry, newUser} from '../../domain/input/people.js';
import {sendCode} from '../accounts/codes.js';
import {deleteAccount} from '../accounts/deleting.js';
import {editAccount} from '../accounts/editing.js';
import {signIn} from '../accounts/signIn.js';

const whoToReach = z.object({
  contact: text(254, {required: true}),
  region: z
    .string()
    .length(2)
    .optional()
    .describe('The country of a phone number that has no country code'),
});

// The new user's details are checked only after the code, so they can be anything here.
const signInDetails = whoToReach.extend({
  ...codeEntry.shape,
  ...Object.fromEntries(
    Object.keys(newUser.shape).map(key => [
      key,
      z.any().optional().describe('Needed the first time'),
    ]),
  ),
});

const contactOf = ({contact, region}) => readContact(contact, region);

export const accountRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: '200 while the server is ready and can store',
    isPublic: true,
    async answer(
      call,
      {checkStorage, settings: {codesInTerminal, practiceBox}},
    ) {
      await checkStorage();
      return {status: 'ready', codesInTerminal, practiceBox};
    },
  },
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code',
    body: whoToReach,
    isPublic: true,
    async answer({body, request}, services) {
      await sendCode(services, contactOf(body), {from: request.ip});
      return {sent: true};
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Trade a code for {token, user}',
    body: signInDetails,
    isPublic: true,
    async answer({body, request}, services) {
      return signIn(services, contactOf(body), body, request.ip);
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke this token',
    async answer({session}, {sessions}) {
      await sessions.close(session);
      return {signedOut: true};
    },
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Change the name or preferences; returns the user',
    body: accountChanges,
    answer: ({user, body}, services) => editAccount(services, user, body),
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete this account',
    async answer({user}, services) {
      await deleteAccount(services, user);
      return {deleted: true};
    },
  },
];
