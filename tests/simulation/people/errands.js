import {isHandlingConfirmed} from '../../../domain/box/handling.js';
import {pillsToTakeAlong} from '../../../domain/box/outings.js';
import {HOUR, MINUTE} from '../judge/calendar.js';
import {
  LIDS,
  doseInWindow,
  dosesOf,
  hasHeard,
  holderOf,
  medicineIn,
  outingFor,
} from '../judge/story.js';
import {FULL_LID, addMedicine} from '../setUp.js';
import {lidHolding, openLid} from './hands.js';

// The guided flows, as the screens make them.

/** The phone at the box, if its screen shows these lids as they really are. */
async function phoneAtBox(world, lids) {
  if (!world.near) world.bringNear(world.dice.pick(world.paired));
  const {near} = world;
  await world.meetBox(near);
  if (!near.app) await near.start();
  const story = world.storyOf(near);
  const isRight = lid =>
    holderOf(story, lid, world.now())?.id === world.lids[lid];
  // A lid that another phone has filled and emptied unheard looks right by chance.
  const isUnheard = fact =>
    ['add', 'move', 'empty'].includes(fact.type) &&
    !hasHeard(story, fact) &&
    fact.lids.some(lid => lids.includes(lid));
  return lids.every(isRight) && !world.judge.hearsay.facts.some(isUnheard)
    ? near
    : undefined;
}

/** Resolves to whether the screen said to open the lids. */
async function begin(world, handset, lids, purpose) {
  const {box, judge, now} = world;
  const handling = {lids, purpose};
  if (
    !(await world.write(handset, 'startHandling', handling, {
      type: 'handle',
      ...handling,
    }))
  )
    return false;
  const isConfirmed = () =>
    handset.app &&
    lids.every(lid => isHandlingConfirmed(handset.household, lid, now()));
  for (let tries = 0; tries < 3 && !isConfirmed(); tries++) await world.beat();
  if (!isConfirmed()) return void (await callOff(world, handset, lids));
  if (lids.some(lid => box.isLocked(lid)))
    judge.fail(`a locked one of lids ${lids} is to be opened`);
  world.clock.advance(3000);
  return true;
}

const callOff = (world, handset, lids) =>
  world.write(handset, 'endHandling', {lids}, {type: 'endHandling', lids});

/** Pills have moved, so a person whose app dies says so again. */
async function finish(world, handset, ...write) {
  // The phone may be carried off before the last tap.
  if (world.dice.chance(0.1)) world.bringNear(null);
  await world.beat();
  let fact;
  while (!fact && world.judge.violations.length === 0)
    fact = await world.write(handset, ...write);
  return fact;
}

async function fill(world, handset, no, medicineId) {
  const {pills} = world;
  const added = Math.max(1, Math.ceil(FULL_LID - pills[medicineId]));
  await openLid(world, no, -added, {force: true});
  // A dose that was marked taken goes into the mouth, and not into the count.
  const {record} =
    doseInWindow(world.storyOf(handset).medicines[medicineId], world.now()) ??
    {};
  if (record?.state === 'taken' && !record.openedAt && !record.fromPocket)
    await openLid(world, no, record.amount, {force: true, swallowed: true});
  const amount = pills[medicineId];
  await finish(
    world,
    handset,
    'countLid',
    {no, medicineId, amount},
    {type: 'count', medicineId, lids: [no], pills: amount},
  );
}

export async function refill(world, no = world.dice.pick(LIDS)) {
  const handset = world.lids[no] && (await phoneAtBox(world, [no]));
  const medicine = handset && medicineIn(world.storyOf(handset), no);
  if (!medicine || !(await begin(world, handset, [no], 'fill'))) return;
  const way = world.dice.weighted({
    fills: 7,
    walksOff: 1,
    callsOff: 1,
    startsAgain: 1,
  });
  if (way !== 'fills') await openLid(world, no, 0);
  if (way === 'callsOff' || way === 'startsAgain')
    await callOff(world, handset, [no]);
  if (way === 'startsAgain')
    world.plan(world.now() + 2 * MINUTE, () => refill(world, no));
  if (way === 'fills') await fill(world, handset, no, medicine.id);
}

/** With no phone in range, a person looks into a lid without waiting to be told to. */
export async function refillUnheard(world, no) {
  const {rose} = world;
  if (
    !no ||
    !(await phoneAtBox(world, [no])) ||
    medicineIn(world.storyOf(rose), no)?.id !== world.lids[no]
  )
    return;
  world.bringNear(null);
  const handling = {lids: [no], purpose: 'fill'};
  for (let turn = 0; turn < 2; turn++) {
    if (
      !(await world.write(rose, 'startHandling', handling, {
        type: 'handle',
        ...handling,
      }))
    )
      return;
    await world.beat(70);
    await openLid(world, no, 0);
    await world.beat(70);
    await callOff(world, rose, [no]);
  }
  world.bringNear(rose);
}

export async function putSurplusBack(world, medicineId) {
  const no = lidHolding(world, medicineId);
  const handset = no && (await phoneAtBox(world, [no]));
  if (!handset || !(await begin(world, handset, [no], 'surplus'))) return;
  await openLid(world, no, -1);
  await callOff(world, handset, [no]);
}

export async function move(world, chosen) {
  const {dice, lids} = world;
  const to = LIDS.find(lid => !lids[lid]);
  const from = chosen || dice.pick(LIDS.filter(lid => lids[lid]));
  const handset = to && (await phoneAtBox(world, [from, to]));
  const medicineId = handset && medicineIn(world.storyOf(handset), from)?.id;
  if (!medicineId) return;
  const {version} = handset.household.medicines[medicineId];
  await world.write(
    handset,
    'editMedicine',
    {medicineId, changes: {}, version, move: {to}},
    {type: 'intend'},
  );
  if (!(await begin(world, handset, [from, to], 'move'))) return;
  const pills = world.pills[medicineId];
  await openLid(world, from, pills, {force: true});
  Object.assign(lids, {[from]: undefined, [to]: medicineId});
  await openLid(world, to, -pills, {force: true});
  await finish(
    world,
    handset,
    'movePills',
    {medicineId, from, to},
    {type: 'move', medicineId, lids: [from, to]},
  );
}

export async function stop(world, handset, medicineId) {
  if (!handset.app) await handset.start();
  const medicine = world.storyOf(handset).medicines[medicineId];
  if (!medicine || medicine.stoppedAt) return;
  const {version} = handset.household.medicines[medicineId];
  await world.write(
    handset,
    'editMedicine',
    {medicineId, changes: {active: false}, version},
    {type: 'stop', medicineId},
  );
}

/** Empties a stopped medicine's lid, and mostly loads another that is taken at the same times. */
export async function replace(world) {
  const {dice, lids, now} = world;
  const handset = await phoneAtBox(world, []);
  const {medicines} = world.storyOf(handset);
  const no = LIDS.find(lid => medicines[lids[lid]]?.stoppedAt);
  if (!no || !(await phoneAtBox(world, [no]))) return;
  if (!(await begin(world, handset, [no], 'empty'))) return;
  const old = medicines[lids[no]];
  await openLid(world, no, world.pills[old.id], {force: true});
  lids[no] = undefined;
  await finish(
    world,
    handset,
    'emptyLid',
    {no},
    {type: 'empty', medicineId: old.id, lids: [no]},
  );
  await world.beat();
  const times =
    old.schedules[0] && dice.chance(0.8)
      ? old.schedules[0].times
      : ['08:00', '11:00'];
  const schedules = [
    {times, amount: dice.between(1, 2), startDate: world.days[0].date},
  ];
  const label = {
    name: `New${now() % 1e9}`,
    strength: '5 mg',
    stock: 0,
    schedules,
  };
  if (dice.chance(0.2) || !(await begin(world, handset, [no], 'fill'))) return;
  const medicineId = await addMedicine(world, handset, label, no);
  if (!medicineId) return;
  lids[no] = medicineId;
  world.pills[medicineId] = 0;
  await fill(world, handset, no, medicineId);
  await world.write(
    handset,
    'lockLids',
    {lids: [no]},
    {type: 'lock', lids: [no], on: true},
  );
}

function neededUntil(story, until, now) {
  return LIDS.flatMap(lid => {
    const medicine = medicineIn(story, lid);
    const doses = (medicine ? dosesOf(medicine) : []).filter(
      dose =>
        (dose.due >= now || dose.closes > now) &&
        dose.due < until &&
        !dose.record &&
        !outingFor(medicine, dose),
    );
    const amount = doses.reduce((sum, dose) => sum + dose.amount, 0);
    return amount
      ? {medicineId: medicine.id, no: lid, from: doses[0].due, amount}
      : [];
  });
}

async function comeHome(world, outingId, medicineIds) {
  const lids = medicineIds.map(id => lidHolding(world, id)).filter(Boolean);
  const handset = await phoneAtBox(world, lids);
  const {medicines} = world.storyOf(handset ?? world.rose);
  const leftOf = lid => medicines[world.lids[lid]].outings[outingId]?.left;
  if (!handset || lids.length === 0 || leftOf(lids[0]) === undefined) return;
  if (!(await begin(world, handset, lids, 'putBack'))) return;
  for (const lid of lids.filter(leftOf))
    await openLid(world, lid, -leftOf(lid), {force: true});
  await finish(
    world,
    handset,
    'endOuting',
    {outingId, returns: true},
    {type: 'comeHome', outingId, lids},
  );
}

export async function goOut(world) {
  const {dice, now, judge} = world;
  const handset = await phoneAtBox(world, LIDS);
  if (!handset || now() < world.outUntil) return;
  const until = now() + dice.between(3 * HOUR, 28 * HOUR);
  const items = pillsToTakeAlong(handset.household, until, now());
  if (
    JSON.stringify(items) !==
    JSON.stringify(neededUntil(world.storyOf(handset), until, now()))
  )
    judge.fail(`${handset.name} says to take along ${JSON.stringify(items)}`);
  const lids = items.map(({no}) => no);
  if (lids.length === 0 || !(await begin(world, handset, lids, 'takeAlong')))
    return;
  for (const {no, amount} of items)
    await openLid(world, no, amount, {force: true});
  const outingId = `outing-${now()}`;
  await finish(
    world,
    handset,
    'takeAlong',
    {outingId, until, items},
    {type: 'takeAlong', id: outingId, until, items, lids},
  );
  world.outUntil = until + HOUR;
  if (dice.chance(0.6)) world.bringNear(null);
  const medicineIds = items.map(({medicineId}) => medicineId);
  world.plan(until + dice.pick([-2 * HOUR, MINUTE]), () =>
    comeHome(world, outingId, medicineIds),
  );
}
