import {dosesBetween} from '../../../domain/doses/timeline.js';
import {DAY, HOUR, MINUTE, when} from '../judge/calendar.js';
import {dosesOf, lidOf, outingFor} from '../judge/story.js';
import {answerQuestions} from './answers.js';
import {
  move,
  putSurplusBack,
  refill,
  refillUnheard,
  replace,
  stop,
} from './errands.js';
import {lidHolding, openLid} from './hands.js';

/** One dose, and the things that a person can do about it. */
class Turn {
  constructor(world, medicineId, {key, due, amount}) {
    Object.assign(this, {world, medicineId, key, due, amount});
  }

  /** The dose as a phone should be showing it. */
  #shownOn(handset) {
    const medicine = this.world.storyOf(handset).medicines[this.medicineId];
    const dose =
      medicine && dosesOf(medicine).find(({key}) => key === this.key);
    return (
      dose && {...dose, medicine, isAlong: Boolean(outingFor(medicine, dose))}
    );
  }

  async #tap(handset, isOffered, writeOf) {
    const {world, medicineId} = this;
    const dose = this.#shownOn(handset);
    if (!dose || !isOffered(dose)) return;
    if (!handset.app) await handset.start();
    const {due, amount} = dose;
    const listed = dosesBetween(handset.household, due, due + 1).find(
      one => one.medicineId === medicineId,
    );
    if (listed?.amount !== amount) {
      world.judge.fail(
        `${handset.name} lists ${medicineId} at ${when(due)} as ${listed?.amount}`,
      );
      return;
    }
    const [type, fields, meaning] = writeOf(listed, dose);
    await world.write(
      handset,
      type,
      {doseId: listed.id, ...fields},
      {medicineId, due, amount, ...meaning},
    );
  }

  report(state, handset = this.world.rose) {
    return this.#tap(
      handset,
      ({record}) => !record,
      shown => ['reportDose', {state, shown}, {type: 'report', state}],
    );
  }

  snooze() {
    const now = this.world.now();
    return this.#tap(
      this.world.rose,
      ({record, due}) => !record && due <= now && now < due + 45 * MINUTE,
      () => ['snoozeDose', {}, {type: 'snooze'}],
    );
  }

  undo() {
    return this.#tap(
      this.world.rose,
      ({record}) => record,
      ({report}, {key, record}) => [
        'undoReport',
        {reportId: report?.id ?? 'none'},
        {type: 'undo', key, by: record.by},
      ],
    );
  }

  /** Takes the dose from wherever it is, `off` by some pills. */
  async take(off = 0) {
    const {world} = this;
    const lid = lidHolding(world, this.medicineId);
    const dose = this.#shownOn(world.rose);
    if (!lid || dose?.isAlong) return this.report('taken');
    if (world.model === 'basic' && world.box.isLocked(lid)) {
      await this.#tap(world.rose, Boolean, () => [
        'releaseDose',
        {},
        {type: 'release'},
      ]);
    }
    const pills = Math.max(0, (dose ?? this).amount + off);
    return this.open(pills);
  }

  async open(
    pills,
    lid = lidHolding(this.world, this.medicineId),
    force = false,
  ) {
    const {world} = this;
    if (!lid) return;
    await openLid(world, lid, pills, {force, swallowed: pills > 0});
    if (world.dice.chance(0.25)) await answerQuestions(world);
  }

  wrongLid() {
    const {dice, lids} = this.world;
    const lid = dice.pick(Object.keys(lids).filter(no => lids[no]));
    return this.open(dice.between(0, 1), Number(lid), dice.chance(0.5));
  }
}

const take = turn => turn.take();
const taken = turn => turn.report('taken');
const skip = turn => turn.report('skipped');
const undo = turn => turn.undo();
const peek = turn => turn.open(0);
const topUp = ({world, medicineId}) =>
  refill(world, lidHolding(world, medicineId));

async function goOffline(world) {
  const {rose, now} = world;
  await world.meetServer(rose);
  world.bringNear(rose);
  rose.api.faults.fail = 'request';
  world.plan(now() + HOUR, () => (rose.api.faults.fail = null));
}

/** Each is [weight, ...[minutes after the due time, what is done]]. */
const habitsOf = dice => ({
  onTime: [70, [dice.between(2, 12), take]],
  early: [5, [-dice.between(1, 28), take]],
  farTooEarly: [2, [-dice.between(40, 150), take]],
  late: [4, [dice.between(62, 250), take]],
  forgets: [4],
  tapsThenOpens: [6, [2, taken], [dice.between(3, 15), take]],
  opensThenTaps: [3, [2, take], [4, taken]],
  familyTapsToo: [
    2,
    [2, turn => turn.report('taken', turn.world.tom)],
    [4, take],
    [6, taken],
  ],
  skips: [3, [dice.pick([-10, 2]), skip]],
  skipsThenOpens: [1, [2, skip], [5, take]],
  snoozes: [3, [2, turn => turn.snooze()], [14, take]],
  looksFirst: [2, [dice.pick([-5, 2]), peek], [6, take]],
  looksAgain: [2, [2, take], [dice.pick([3, 25]), peek]],
  takesTwice: [1.5, [2, take], [dice.pick([3, 25]), take]],
  takesTooFew: [
    2,
    [2, turn => turn.take(-1)],
    [dice.pick([3, 9]), turn => turn.open(1)],
  ],
  takesTooMany: [1.5, [2, turn => turn.take(dice.pick([1, 1, 7]))]],
  putsSurplusBack: [
    1.5,
    [2, turn => turn.take(1)],
    [
      4,
      dice.pick([
        turn => turn.open(-1, undefined, true),
        ({world, medicineId}) => putSurplusBack(world, medicineId),
      ]),
    ],
  ],
  wrongLid: [3, [2, turn => turn.wrongLid()], [6, take]],
  undoes: [
    3,
    [2, dice.pick([peek, skip, taken])],
    [4, undo],
    [dice.pick([5, 9]), take],
  ],
  refillsFirst: [2, [dice.pick([-20, 2]), topUp], [dice.pick([4, 8]), take]],
  refillsAndLooks: [0.7, [-20, topUp], [-19, peek], [5, take]],
  tapsThenRefills: [0.7, [2, taken], [4, topUp]],
  refillsUnheard: [
    1.5,
    [
      -25,
      ({world, medicineId}) =>
        refillUnheard(world, lidHolding(world, medicineId)),
    ],
    [6, take],
  ],
  isMovedUnheard: [
    1.5,
    [1.5, ({world}) => goOffline(world)],
    [3, take],
    [
      20,
      async ({world, medicineId}) => {
        world.bringNear(world.paired.at(-1));
        await move(world, lidHolding(world, medicineId));
        await move(world);
        await world.meetServer(world.paired.at(-1));
      },
    ],
  ],
  isReplaced: [
    0.3,
    [-25, skip],
    [
      -15,
      async ({world, medicineId}) => {
        await stop(world, world.near ?? world.rose, medicineId);
        await replace(world);
      },
    ],
  ],
});

/** Plans what Rose does about each dose that her phone or the box will soon call her to. */
export function planHabits(world, until) {
  const {dice, judge, rose, now} = world;
  const onBox = Object.entries(judge.memory.lids).flatMap(([lid, {plan}]) =>
    Object.values(plan?.story.medicines ?? {}).filter(
      one => lidOf(one) === Number(lid),
    ),
  );
  const onPhone = Object.values(world.storyOf(rose).medicines);
  const medicines = dice.chance(0.5)
    ? [...onBox, ...onPhone]
    : [...onPhone, ...onBox];
  for (const medicine of medicines) {
    for (const dose of dosesOf(medicine)) {
      const name = `${medicine.id} ${dose.key}`;
      if (dose.due >= until + 2 * HOUR) break;
      if (dose.due < now() || world.planned.has(name)) continue;
      world.planned.add(name);
      const habits = habitsOf(dice);
      const weights = Object.entries(habits).map(([habit, [weight]]) => [
        habit,
        weight,
      ]);
      const [, ...steps] = habits[dice.weighted(Object.fromEntries(weights))];
      const turn = new Turn(world, medicine.id, dose);
      for (const [minutes, act] of steps)
        world.plan(dose.due + minutes * MINUTE + dice.between(0, 20_000), () =>
          act(turn),
        );
    }
  }
}

/** An as-needed dose, marked in the app or not, and now and then another too soon. */
export async function easePain(world) {
  const {rose, dice, now} = world;
  const {id: medicineId} = Object.values(world.storyOf(rose).medicines).find(
    one => one.asNeeded,
  );
  const lid = lidHolding(world, medicineId);
  if (!lid || dice.chance(0.3)) {
    await world.write(
      rose,
      'takeExtraDose',
      {medicineId},
      {type: 'takeExtra', medicineId},
    );
    await world.beat(30);
  }
  if (lid)
    await openLid(world, lid, dice.pick([1, 1, 2, 3]), {
      force: dice.chance(0.15),
      swallowed: true,
    });
  if (dice.chance(0.2))
    world.plan(now() + dice.between(MINUTE, DAY / 5), () => easePain(world));
}
