import {HOUR} from '../../domain/time.js';
import {sendWrites, signUp} from './client.js';

export const STAFF = 'staff@example.com';
export const BERLIN = {geohash: 'u33dc', name: 'Berlin'};

export const PROFILE = {
  bio: 'Ten years in home care.',
  qualifications: 'Registered nurse',
  languages: 'English, German',
  services: ['companionship', 'recovery'],
  hourlyRate: 20,
  currency: 'EUR',
  radiusKm: 25,
  area: BERLIN,
  availability: {days: [0, 1, 2, 3, 4, 5, 6], from: '00:00', to: '00:00'},
  timezone: 'Europe/Berlin',
};

/** Signs in to the vetting console as a browser would. */
export async function openConsole(server, email = STAFF) {
  const post = (path, fields, headers) =>
    fetch(`${server.url}/console/${path}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'manual',
      headers,
    });
  const code = await server.nextCodeFor(email, () => post('code', {email}));
  const [cookie] = (await post('sign-in', {email, code})).headers
    .get('Set-Cookie')
    .split(';');
  const page = async (query = '') =>
    (await fetch(`${server.url}/console${query}`, {headers: {cookie}})).text();
  const [, formToken] = /name="formToken" value="(\w+)"/.exec(await page());
  return {
    page,
    decide: ({user}, status, fields) =>
      post(
        'decisions',
        {formToken, caretakerId: user.id, revision: 0, status, ...fields},
        {cookie},
      ),
  };
}

export async function addCaretaker(
  server,
  staff,
  {displayName = 'Carla', ...profile} = {},
) {
  const caretaker = await signUp(server, 'caretaker', {displayName});
  await caretaker.put('/caretakers/me', {...PROFILE, ...profile});
  await staff?.decide(caretaker, 'approved');
  return caretaker;
}

export async function seniorAt(server, area = BERLIN) {
  const senior = await signUp(server, 'senior');
  await sendWrites(senior, server.clock.now(), {
    type: 'editProfile',
    changes: {area, emergencyNote: 'Allergic to penicillin'},
  });
  return senior;
}

/** A span that starts and ends so many hours from now. */
export function hoursAhead(server, from, to) {
  const [start, end] = [from, to].map(hours =>
    new Date(server.clock.now() + hours * HOUR).toISOString(),
  );
  return {start, end};
}

export const book = (server, senior, caretaker, from = 4, to = 8) =>
  senior.post(`${senior.home}/bookings`, {
    caretakerId: caretaker.user.id,
    services: ['recovery'],
    needs: 'After a hip operation',
    ...hoursAhead(server, from, to),
  });

export async function bookAndAccept(server, senior, caretaker, ...hours) {
  const {id} = (await book(server, senior, caretaker, ...hours)).body;
  await caretaker.post(`/bookings/${id}/accept`);
  return id;
}
