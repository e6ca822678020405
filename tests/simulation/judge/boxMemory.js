import {HOUR, MINUTE} from './calendar.js';
import {
  LIDS,
  doseInWindow,
  isFinished,
  isHandled,
  medicineIn,
  outingFor,
} from './story.js';

// Whose story the box goes by. A phone that has had an undisturbed exchange with
// it has told it everything, unless the box has heard what that phone has not.
// In any other exchange, it has told it only the settings that it was seen to write.

const PLAN_FACTS = [
  'add',
  'edit',
  'stop',
  'pause',
  'move',
  'empty',
  'takeAlong',
  'comeHome',
];
const LOCK_FACTS = ['lock', 'move', 'empty'];
const CHANGES = ['add', 'stop', 'pause', 'move', 'takeAlong', 'lock'];
const PARTS = {
  plan: 'plan',
  setSchedule: 'plan',
  lock: 'lock',
  refill: 'refill',
};

function concerns(fact, lid, stories) {
  const ids = stories.map(story => medicineIn(story, lid)?.id).filter(Boolean);
  if (fact.type === 'pause' && !fact.medicineId) return true;
  return fact.lids?.includes(lid) || ids.includes(fact.medicineId);
}

const handledUntil = ({spans}, lid) =>
  spans
    .filter(span => span.lid === lid)
    .sort((a, b) => a.from - b.from)
    .at(-1)?.until ?? 0;

const BEARS_ON = {
  plan: (fact, story) =>
    PLAN_FACTS.includes(fact.type) ||
    story.medicines[fact.medicineId]?.asNeeded,
  lock: fact => LOCK_FACTS.includes(fact.type),
  refill: (fact, story, now) => fact.lids && fact.at > now - 20 * MINUTE,
  marks: (fact, story, now) =>
    PLAN_FACTS.includes(fact.type) || fact.at > now - 24 * HOUR,
};

export class BoxMemory {
  constructor({hearsay, isBasic, now, fail}) {
    Object.assign(this, {hearsay, isBasic, now, fail});
    this.wipe();
  }

  /** Each part of a lid holds {story, at, by}: whose story it was told, and when. */
  wipe() {
    this.blankUntil = this.now();
    this.lids = Object.fromEntries(
      LIDS.map(lid => [
        lid,
        {
          doses: new Map(),
          isSet: false,
          refillUntil: 0,
          openings: [],
          forgotten: new Set(),
        },
      ]),
    );
  }

  /** What a lid has heard and a phone has not, but for its own changes that were refused. */
  #unknownTo(story, name, lid, part, told = this.lids[lid][part]) {
    if (!told) return [];
    const {hearsay} = this;
    return hearsay
      .missing(told.story, story)
      .filter(fact => !(fact.bit & hearsay.refused && told.by === name))
      .filter(fact => BEARS_ON[part](fact, told.story, this.now()))
      .filter(fact => concerns(fact, lid, [story, told.story]));
  }

  #lockWanted(story, lid) {
    const now = this.now();
    const {on = false, at} = story.locks[lid] ?? {};
    // An unlock that has waited half an hour is dropped.
    if (!on) return now > at + 30 * MINUTE ? undefined : false;
    if (!this.isBasic) return true;
    const medicine = medicineIn(story, lid);
    const dose = medicine && doseInWindow(medicine, now);
    const isAskedFor =
      dose &&
      medicine.releases[dose.due] &&
      !isFinished(dose) &&
      !outingFor(medicine, dose);
    return !isHandled(story, lid, now) && !isAskedFor;
  }

  #tell(handset) {
    const story = this.hearsay.storyOf(handset);
    return {story, at: this.now(), by: handset.name};
  }

  /** Whether a phone lacks a change that a filled lid has heard, and has none of its own. */
  #isOlder({story, by}, lid, part) {
    const {hearsay} = this;
    const held = this.lids[lid][part]?.story;
    if (!held || ![story, held].some(one => medicineIn(one, lid))) return false;
    const pausesNothing = ({type, from, until}) =>
      type === 'pause' &&
      !medicineIn(held, lid)?.plan.some(({due}) => from <= due && due < until);
    const isChange = fact =>
      (CHANGES.includes(fact.type) || fact.isRetimed) &&
      !(fact.bit & hearsay.refused) &&
      !pausesNothing(fact);
    const bears = fact =>
      BEARS_ON[part](fact, story) &&
      (concerns(fact, lid, [story, held]) ||
        story.medicines[fact.medicineId]?.places.at(-1).lid === lid);
    return (
      this.#unknownTo(story, by, lid, part).some(isChange) &&
      !hearsay.missing(story, held).some(bears)
    );
  }

  /** Whether a lid rings for pills that came into it unknown to a phone. */
  #displaces({story, by}, lid) {
    const held = this.lids[lid].plan;
    const medicine = held && medicineIn(held.story, lid);
    return (
      medicine &&
      held.by !== by &&
      medicineIn(story, lid)?.id !== medicine.id &&
      this.#unknownTo(story, by, lid, 'plan').some(
        ({type, medicineId, bit}) =>
          ['add', 'move'].includes(type) &&
          medicineId === medicine.id &&
          !(bit & this.hearsay.refused),
      )
    );
  }

  /** The box has obeyed a phone. Of the command, only the setting that it is for is read. */
  seeCommand(handset, {op, c: lid, due, on}) {
    const told = this.#tell(handset);
    const memory = this.lids[lid];
    if (op === 'alert') memory.alertedAt = told.at;
    if (op === 'dose') memory.doses.set(due * 1000, told);
    const part = PARTS[op];
    if (!part) return;
    if (
      part !== 'refill' &&
      on !== memory.isSet &&
      this.#isOlder(told, lid, part)
    )
      this.fail(`${told.by} put an older ${part} in lid ${lid}`);
    if (part === 'plan' && this.#displaces(told, lid))
      this.fail(
        `${told.by} took lid ${lid} from a medicine that it had not heard of`,
      );
    memory[part] = told;
    if (part === 'refill') memory.refillUntil = handledUntil(told.story, lid);
    if (part !== 'lock') return;
    memory.isSet = this.#lockWanted(told.story, lid) ?? on;
  }

  /** A phone has had an undisturbed exchange with the box. */
  seeContact(handset) {
    const told = this.#tell(handset);
    const {story, by} = told;
    for (const lid of LIDS) {
      const memory = this.lids[lid];
      const knowsAll = (part, held) =>
        this.#unknownTo(story, by, lid, part, held).length === 0;
      // A dose that was taken at its former time stays in the plan at that time.
      const knowsLess =
        !knowsAll('marks', memory.plan) &&
        !this.hearsay
          .missing(story, memory.plan.story)
          .some(
            fact =>
              BEARS_ON.plan(fact, story) &&
              concerns(fact, lid, [story, memory.plan.story]),
          );
      if (knowsAll('plan') && !knowsLess) memory.plan = told;
      const until = handledUntil(story, lid);
      if (
        !this.isBasic &&
        knowsAll('refill') &&
        Math.max(until, memory.refillUntil) > told.at
      ) {
        Object.assign(memory, {refill: told, refillUntil: until});
      }
      if (knowsAll('lock')) {
        memory.lock = told;
        memory.isSet = this.#lockWanted(story, lid) ?? memory.isSet;
      }
      if (!knowsAll('plan') || !knowsAll('marks')) continue;
      memory.marks = told;
      for (const [due, held] of memory.doses) {
        if (knowsAll('marks', held)) memory.doses.delete(due);
      }
    }
  }
}
