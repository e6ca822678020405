import {randomUUID} from 'node:crypto';
import {FORMAT} from '../../domain/writes.js';
import {medicineWith} from './medicines.js';

/** Calls the API over HTTP as a program would. Resolves to {status, body}. */
export function clientOf(server, token) {
  const call = method => async (path, body, headers) => {
    const response = await fetch(server.url + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && {Authorization: `Bearer ${token}`}),
        ...headers,
      },
    });
    return {status: response.status, body: await response.json()};
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(
    methods.map(name => [name, call(name.toUpperCase())]),
  );
}

export async function signUp(server, role, details = {}) {
  const {contact = `${randomUUID()}@example.com`} = details;
  const anyone = clientOf(server);
  await anyone.post('/auth/code', {contact});
  const {body} = await anyone.post('/auth/verify', {
    contact,
    code: await server.codeFor(contact),
    role,
    displayName: {senior: 'Rose', family: 'Tom', caretaker: 'Carla'}[role],
    timezone: 'Europe/Berlin',
    ...details,
  });
  const client = clientOf(server, body.token);
  const [senior] = (await client.get('/seniors')).body.items;
  return {
    ...client,
    ...body,
    contact,
    seniorId: senior?.id,
    home: `/seniors/${senior?.id}`,
  };
}

export async function addFamily(server, senior, details) {
  const family = await signUp(server, 'family', details);
  const {code} = (await senior.post(`${senior.home}/invites`, {})).body;
  await family.post('/invites/accept', {code});
  return {...family, seniorId: senior.seniorId, home: senior.home};
}

export async function addMedicine(person, fields = {}) {
  const medicine = medicineWith(fields);
  const {status, body} = await person.post(
    `${person.home}/medicines`,
    medicine,
  );
  if (status !== 201) throw new Error(body.error.message);
  return body;
}

export const listOf = async (person, what) =>
  (await person.get(`${person.home}/${what}`)).body.items;

/** Records every dose that is due or missed, but for the medicines named in `except`. */
export async function recordAll(account, state, except = []) {
  for (const dose of await listOf(account, 'doses')) {
    if (['due', 'missed'].includes(dose.state) && !except.includes(dose.name))
      await account.post(`/doses/${dose.id}/reports`, {state});
  }
}

/** What a phone that holds `knownVersion` would be sent. */
export const fetchChanges = (person, knownVersion = 0) =>
  person.post(`${person.home}/sync`, {
    format: FORMAT,
    knownVersion,
    writes: [],
  });

/** Sends writes as a phone's queue would. */
export const sendWrites = (person, at, ...writes) =>
  person.post(`${person.home}/sync`, {
    format: FORMAT,
    writes: writes.map(write => ({id: randomUUID(), at, ...write})),
  });
