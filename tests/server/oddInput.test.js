import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {toSeconds} from '../../domain/time.js';
import {FORMAT} from '../../domain/writes.js';
import {
  PROFILE,
  addCaretaker,
  book,
  hoursAhead,
  openConsole,
  seniorAt,
} from '../support/care.js';
import {addMedicine, listOf} from '../support/client.js';
import {startTestServer} from '../support/server.js';

const ODD = [
  ...[
    null,
    true,
    -1,
    0.5,
    1e308,
    8.7e15,
    '',
    'a\u0000b',
    '\ud800',
    'x'.repeat(5000),
  ],
  ...[
    'constructor',
    '__proto__',
    '9999-12-31T23:59:59Z',
    '0001-01-01T00:00:00Z',
    [],
    [[]],
    {},
  ],
];

/** Copies of a value, each with one part of it replaced by an odd one, or oddly named. */
function* spoiled(value) {
  yield* ODD;
  for (const [key, part] of typeof value === 'object'
    ? Object.entries(value)
    : []) {
    for (const odd of spoiled(part))
      yield Object.assign(structuredClone(value), {[key]: odd});
    if (Array.isArray(value)) continue;
    for (const odd of ['\u0000', '\ud800']) yield {...value, [key + odd]: part};
  }
}

let server;
let rose;
let carla;
let medicineId;
let doseId;
before(async () => {
  server = await startTestServer();
  rose = await seniorAt(server);
  carla = await addCaretaker(server, await openConsole(server));
  ({id: medicineId} = await addMedicine(rose, {compartment: 1}));
  [{id: doseId}] = await listOf(rose, 'doses');
  await rose.put(`${rose.home}/box`, {id: 'PB-1', firmware: '1'});
});
after(() => server.stop());

async function failuresOf(send, good) {
  const failures = [];
  for (const input of spoiled(good)) {
    const {status} = await send(input);
    if (status >= 500) failures.push(JSON.stringify(input).slice(0, 300));
  }
  return failures;
}

test('no body gives a 500', async () => {
  const at = new Date(server.clock.now()).toISOString();
  const schedule = {
    times: ['8'],
    days: [1],
    startDate: '2027-02-01',
    endDate: '2028-01-01',
  };
  const bookingId = (await book(server, rose, carla)).body.id;
  const calls = [
    [rose, 'post', '/auth/code', {contact: '415 555 0123', region: 'US'}],
    [rose, 'post', '/auth/verify', {contact: 'a@example.com', code: '123456'}],
    [rose, 'patch', '/me', {textScale: 1}],
    [rose, 'post', '/seniors', {name: 'A', birthYear: 1940, timezone: 'UTC'}],
    [rose, 'post', '/invites/accept', {code: 'AAAAAAAA'}],
    [
      rose,
      'patch',
      `/medicines/${medicineId}`,
      {name: 'A', stock: 1, compartment: 1, active: true, schedule},
    ],
    [rose, 'post', `/doses/${doseId}/reports`, {state: 'taken', at}],
    [
      rose,
      'patch',
      `/medicines/${medicineId}`,
      {
        unit: 'ml',
        spare: 1,
        schedules: [{times: ['9'], amount: 1, everyMonths: 1}],
        startsOn: '2027-02-03',
        firstDoseAt: at,
        version: {dosing: {id: 'a'}},
      },
    ],
    [
      rose,
      'post',
      `${rose.home}/medicines`,
      {name: 'B', asNeeded: {amount: 1, gapHours: 4, mostPerDay: 6}},
    ],
    [
      rose,
      'post',
      `${rose.home}/medicines`,
      {name: 'C', schedule: {times: ['9'], everyDays: 2}},
    ],
    [rose, 'post', `/medicines/${medicineId}/doses`, {at, amount: 1}],
    [
      rose,
      'post',
      `${rose.home}/pauses`,
      {medicineId, from: at, until: '2027-02-02T00:00:00Z'},
    ],
    [rose, 'put', `${rose.home}/box`, {id: 'PB-1', firmware: '1'}],
    [
      rose,
      'post',
      `${rose.home}/box/events`,
      {
        events: [
          {ev: 'opened', c: 1, t: toSeconds(server.clock.now()), due: 1},
        ],
      },
    ],
    [
      rose,
      'post',
      `${rose.home}/readings`,
      {type: 'bp', value1: 120, value2: 80, unit: 'mmHg', at, note: ''},
    ],
    [
      rose,
      'post',
      `${rose.home}/bookings`,
      {
        caretakerId: carla.user.id,
        services: ['recovery'],
        ...hoursAhead(server, 9, 12),
      },
    ],
    [rose, 'post', `/bookings/${bookingId}/rate`, {rating: 5, review: ''}],
    [carla, 'put', '/caretakers/me', PROFILE],
    [carla, 'put', '/caretakers/me/photo', {create: {width: 1}}],
  ];
  for (const [person, method, path, good] of calls) {
    const send = body => person[method](path, JSON.stringify(body));
    expect([path, await failuresOf(send, good)]).toEqual([path, []]);
  }
});

test('no query or id gives a 500', async () => {
  const encoded = value => encodeURIComponent(String(value).toWellFormed());
  const queries = {
    [`${rose.home}/doses`]: {
      from: '2027-02-01',
      to: '2027-02-02',
      cursor: '1~a',
    },
    [`${rose.home}/readings`]: {cursor: '1~a'},
    [`${rose.home}/caretakers`]: {
      services: 'recovery',
      radiusKm: 5,
      cursor: '0~a',
      ...hoursAhead(server, 9, 12),
    },
    '/places': {q: 'rome'},
    '/medicine-info': {name: 'aspirin', rxcui: '1191'},
  };
  for (const [path, good] of Object.entries(queries)) {
    const send = query =>
      rose.get(
        `${path}?${Object.entries(query ?? {})
          .slice(0, 9)
          .map(pair => pair.map(encoded).join('='))
          .join('&')}`,
      );
    expect([path, await failuresOf(send, good)]).toEqual([path, []]);
  }
  for (const path of ['/seniors/:id/box', '/bookings/:id']) {
    expect(
      await failuresOf(
        id => rose.get(path.replace(':id', encoded(id) || 'x')),
        'id',
      ),
    ).toEqual([]);
  }
});

test('no queued write gives a 500, which would block a phone’s queue for ever', async () => {
  const at = server.clock.now();
  const writes = [
    {type: 'undoReport', doseId, reportId: 'r', at},
    {type: 'snoozeDose', doseId: `${medicineId}_9999-12-31_0800`},
    {
      type: 'editMedicine',
      medicineId,
      changes: {pillsPerDose: 2},
      firstDoseAt: at,
    },
    {type: 'startHandling', lids: [1], purpose: 'fill'},
    {type: 'countLid', no: 1, medicineId, amount: 1},
    {type: 'endHandling', lids: [1]},
    {type: 'lockLids', lids: [1]},
    {type: 'movePills', medicineId, from: 1, to: 2},
    {type: 'callOffMove', no: 1},
    {type: 'emptyLid', no: 7},
    {
      type: 'takeAlong',
      outingId: 'o',
      until: at + 1000,
      items: [{medicineId, from: at, amount: 1}],
    },
    {type: 'endOuting', outingId: 'o', returns: true},
    {type: 'unpairPhone', serial: 'PB-1', phoneId: 'p1'},
    {type: 'noteFactoryReset', serial: 'PB-1', phoneId: 'p1'},
    {
      type: 'hearBoxEvents',
      events: [{ev: 'opened', c: 1, t: toSeconds(at), due: 1, out: 2}],
      acks: {1: 1},
    },
    {
      type: 'answerOpening',
      openingId: `1-${toSeconds(at)}`,
      answer: 'yes',
      doseId,
    },
    {
      type: 'confirmSlots',
      serial: 'PB-1',
      seenAt: at,
      held: {lock1: {rev: 1, value: true}},
    },
    {
      type: 'editMedicine',
      medicineId,
      changes: {schedule: {times: ['9']}},
      insteadOf: doseId,
      keptWith: ['a'],
    },
    {
      type: 'reportDose',
      doseId,
      state: 'taken',
      takenAt: at,
      shown: {amount: 1, unit: 'pill', strength: ''},
    },
    {type: 'correctTime', doseId, reportId: 'r', takenAt: at},
    {type: 'takeExtraDose', medicineId, amount: 1, takenAt: at},
    {type: 'addPause', pauseId: 'p', medicineId, from: at, until: at + 1},
    {type: 'movePauseEnd', pauseId: 'p', until: at + 2},
    {type: 'keepBoth', medicineIds: [medicineId, medicineId]},
    {type: 'deleteMedicine', medicineId},
    {type: 'greetBox', serial: 'PB-1', memory: 'a'},
    {type: 'removeMember', userId: 'a'},
    {type: 'editProfile', changes: {timezone: 'UTC', area: {geohash: 'u33dc'}}},
    {
      type: 'saveAppointment',
      entryId: 'a',
      appointment: {title: 'A', kind: 'check', at, remindMin: 5},
    },
    {type: 'editAppointment', entryId: 'a', changes: {at, place: 'B'}},
    {type: 'deleteEntry', kind: 'readings', entryId: 'a'},
  ];
  // As a phone does, it asks only for what has changed.
  let knownVersion = 0;
  async function send(write) {
    const reply = await rose.post(`${rose.home}/sync`, {
      format: FORMAT,
      knownVersion,
      writes: [{id: randomUUID(), at, ...write}],
    });
    knownVersion = reply.body.version ?? knownVersion;
    return reply;
  }
  for (const good of writes) expect(await failuresOf(send, good)).toEqual([]);
});
