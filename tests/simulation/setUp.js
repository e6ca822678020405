import {dischargeList} from '../../scripts/dischargeList.mjs';
import {DAY, dosesOfLabel} from './judge/calendar.js';
import {LIDS} from './judge/story.js';

// Enough that no lid runs empty.
export const FULL_LID = 90;

async function signIn(world, handset, codeFor) {
  const {name: displayName} = handset;
  const {rose, seed, zone: timezone} = world;
  const contact = `${displayName}${seed}@example.com`;
  const role = handset === rose ? 'senior' : 'family';
  await handset.start();
  await handset.api.requestCode({contact});
  await handset.app.signIn({
    contact,
    code: codeFor(contact),
    role,
    displayName,
    timezone,
  });
  await handset.sync();
  if (handset === rose) return;
  await handset.app.join(
    (await rose.app.invite(rose.senior.id, 'family')).code,
  );
}

export async function addMedicine(world, handset, label, lid) {
  const medicineId = `${label.name.split(' ')[0]}-${world.seed}`;
  const doses = dosesOfLabel(label.schedules ?? [], world.days);
  const fact = await world.write(
    handset,
    'addMedicine',
    {medicineId, medicine: {...label, compartment: lid}},
    {type: 'add', medicineId, label, doses, lid, lids: [lid]},
  );
  return fact && medicineId;
}

/** The discharge list, with any six or seven of its pills in the box. */
async function enterMedicines(world) {
  const {dice, rose, box} = world;
  // Begun days ago, the taper steps down or ends within the run.
  const begun = Date.parse(world.days[0].date) - dice.pick([0, 1, 9]) * DAY;
  const labels = dischargeList(new Date(begun).toISOString().slice(0, 10));
  const loose = labels.filter(({unit}) => !unit);
  const lidOf = new Map(
    LIDS.slice(dice.chance(0.75) ? 1 : 0).map(lid => [
      loose.splice(dice.between(0, loose.length - 1), 1)[0],
      lid,
    ]),
  );
  for (const label of labels) {
    const lid = lidOf.get(label) ?? null;
    const stock = label.stock && FULL_LID;
    const id = await addMedicine(world, rose, {...label, stock}, lid);
    if (!lid) continue;
    world.lids[lid] = id;
    world.pills[id] = FULL_LID;
    box.movePills(lid, FULL_LID);
  }
}

export async function setUp(world, {codeFor}) {
  const {rose, visitor, tom, dice} = world;
  for (const handset of world.handsets) await signIn(world, handset, codeFor);
  world.watcher = {
    token: await tom.secrets.read('token'),
    seniorId: rose.senior.id,
    familyIds: [visitor, tom].map(({app}) => app.account.user.id),
  };
  await enterMedicines(world);
  for (const handset of [rose, ...world.paired, rose]) {
    await world.meetServer(handset);
    world.bringNear(handset);
    await world.meetBox(handset);
    await world.meetServer(handset);
  }
  const lids = LIDS.filter(lid => world.lids[lid] && dice.chance(0.8));
  if (lids.length > 0)
    await world.write(rose, 'lockLids', {lids}, {type: 'lock', lids, on: true});
  await world.letPhonesWork({isCalm: true});
}
