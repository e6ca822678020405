import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {dosesBetween} from '../domain/doses/timeline.js';
import {EMPTY_HOUSEHOLD, withChanges} from '../domain/household.js';
import {DAY, HOUR, MINUTE, toWall} from '../domain/time.js';
import {FORMAT} from '../domain/writes.js';
import {vet} from '../server/care/vetting.js';
import {readSettings} from '../server/settings.js';
import {startServer, stopOnSignal} from '../server/start.js';
import {createHttpApi} from '../src/services/api/httpApi.js';
import {dischargeList} from './dischargeList.mjs';

// Samples, made through the API on data of their own, and anew at each start.

const STAFF = 'staff@example.com';
const area = {geohash: 'dr5ru', name: 'New York City (sample)'};
const {timeZone: timezone} = Intl.DateTimeFormat().resolvedOptions();

const CARETAKERS = [
  ['Carla', 'dr5ru', 24, ['companionship', 'dailyLiving', 'recovery']],
  ['Ben', 'dr5rk', 20, ['companionship', 'personalCare', 'recovery']],
  ['Nina', 'dr72j', 28, ['dailyLiving', 'personalCare']],
];

const DATA_DIR = join(process.env.DATA_DIR ?? 'data', 'demo');
rmSync(DATA_DIR, {recursive: true, force: true});
let hear = () => {};
let shift = -3 * DAY;
const now = () => Date.now() + shift;
const settings = readSettings({
  PORT: process.env.PORT,
  HOST: process.env.HOST,
  DATA_DIR,
  STAFF_EMAILS: STAFF,
});
const server = await startServer(settings, {now, print: line => hear(line)});
const api = createHttpApi(server.url);

async function signUp(name, role) {
  const contact = `${name.toLowerCase()}@example.com`;
  let code;
  hear = line => ([, code] = /code is (\d+)/.exec(line) ?? [null, code]);
  await api.requestCode({contact});
  return api.verify({
    contact,
    code,
    role,
    displayName: `${name} (sample)`,
    timezone,
  });
}

const rose = await signUp('Rose', 'senior');
const [{id: seniorId}] = (await api.me(rose.token)).circles;

async function write(type, fields) {
  const writes = [{id: randomUUID(), type, at: now(), ...fields}];
  const {
    results: [{refusal}],
  } = await api.sync(rose.token, seniorId, {format: FORMAT, writes});
  if (refusal) throw new Error(refusal.message);
}

const idOf = ({name}) => name.split(' ')[0];

await write('editProfile', {
  changes: {area, birthYear: 1944, conditions: 'High blood pressure (sample)'},
});
// Lisinopril falls due in 3 minutes, as it did on each day before.
const soon = toWall(Date.now() + 3 * MINUTE, timezone).time;
for (const medicine of dischargeList(toWall(now(), timezone).date)) {
  if (medicine.name === 'Lisinopril') medicine.schedules[0].times = [soon];
  await write('addMedicine', {medicineId: idOf(medicine), medicine});
}
const {changes} = await api.sync(rose.token, seniorId, {
  format: FORMAT,
  writes: [],
});
const past = dosesBetween(
  withChanges(EMPTY_HOUSEHOLD, changes),
  now(),
  Date.now(),
);
for (const {id: doseId, dueAt} of past) {
  shift = dueAt - Date.now();
  await write('reportDose', {doseId, state: 'taken'});
}
shift = 0;
await write('takeExtraDose', {
  medicineId: 'Paracetamol',
  takenAt: now() - 5 * HOUR,
});
for (const [days, value1] of [128, 134, 131, 146, 139].entries()) {
  await write('saveReading', {
    entryId: `bp${days}`,
    reading: {type: 'bp', value1, value2: value1 - 52, at: now() - days * DAY},
  });
}
const appointment = {
  title: 'Eye check (sample)',
  kind: 'check',
  remindMin: 60,
  at: now() - (now() % HOUR) + 2 * DAY,
};
await write('saveAppointment', {entryId: 'eyes', appointment});

const tom = await signUp('Tom', 'family');
await api.acceptInvitation(
  tom.token,
  (await api.invite(rose.token, seniorId, 'family')).code,
);

for (const [name, geohash, hourlyRate, services] of CARETAKERS) {
  const {token, user} = await signUp(name, 'caretaker');
  await api.saveCaretaker(token, {
    bio: 'A sample profile. This is not a real person.',
    qualifications: 'Sample qualifications',
    languages: 'English',
    services,
    hourlyRate,
    currency: 'USD',
    radiusKm: 30,
    area: {...area, geohash},
    availability: {days: [0, 1, 2, 3, 4, 5, 6], from: '07:00', to: '22:00'},
    timezone,
  });
  if (name !== 'Nina')
    await vet(server.services, {
      caretakerId: user.id,
      revision: 0,
      status: 'approved',
      staffEmail: STAFF,
    });
}

hear = console.log;
stopOnSignal(server);
console.log(`The demo is ready at ${server.url}
Sign in with one of these. Each code will appear here.
  rose@example.com    a senior, with a dose due in 3 minutes
  tom@example.com     her son
  carla@example.com   an approved caretaker, like ben@example.com
  nina@example.com    a caretaker who is pending review
  ${STAFF}   vetting staff, at ${server.url}/console`);
