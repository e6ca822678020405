import {commandsFor} from '../../domain/box/commands.js';
import {openQuestions} from '../../domain/box/questions.js';
import {compartmentView} from '../../domain/box/view.js';
import {addMember, newHousehold} from '../../domain/circle.js';
import {dosesBetween, stateOf} from '../../domain/doses/timeline.js';
import {newProfile} from '../../domain/input/people.js';
import {editedMedicine} from '../../domain/medicines/editing.js';
import {asItStands} from '../../domain/medicines/prescriptions.js';
import {questionsBeforeSaving} from '../../domain/medicines/questions.js';
import {review} from '../../domain/review.js';
import {
  DAY,
  SECOND,
  dayOfDate,
  instantOf,
  toSeconds,
} from '../../domain/time.js';
import {applyWrite, readWrite} from '../../domain/writes.js';
import {medicineWith} from './medicines.js';
import {shapeFaults} from './shapes.js';

const FEATURES = {
  basic: {basic: true},
  first: {},
  full: {keepsLimits: true},
  counts: {keepsLimits: true, counts: true},
};

/** A household with Rose and her son Tom, changed by the rules alone. */
export class Home {
  #writes = 0;

  constructor({
    zone = 'Europe/Berlin',
    date = '2027-02-01',
    time = '06:00',
  } = {}) {
    Object.assign(this, {zone, date});
    this.go(time);
    const profile = {
      id: 's',
      ...newProfile.parse({name: 'Rose', timezone: zone}),
    };
    const rose = {id: 'rose', role: 'senior', displayName: 'Rose'};
    const tom = {id: 'tom', role: 'family', displayName: 'Tom'};
    this.household = addMember(
      newHousehold(profile, rose, 'self', this.now),
      tom,
      'family',
      this.now,
    );
    this.reviewAt = this.now;
  }

  /** A wall time, with seconds or without, on the first day or `days` after it. */
  at(time, days = 0) {
    const day = dayOfDate(this.date) + days;
    return instantOf(day, time.slice(0, 5), this.zone) + time.slice(6) * SECOND;
  }

  /** That time as a box tells it. */
  t(time, days) {
    return toSeconds(this.at(time, days));
  }

  go(time, days) {
    this.now = this.at(time, days);
    return this;
  }

  /** `fields.at` makes it a write that waited on an offline phone. */
  write(type, fields, actorId = 'rose') {
    const write = readWrite({
      id: `w${++this.#writes}`,
      type,
      at: this.now,
      ...fields,
    });
    this.#store(applyWrite(this.household, write, {actorId, now: this.now}));
    return this;
  }

  #store(household) {
    const [fault] = shapeFaults(household, this.household);
    if (fault) throw new Error(fault);
    this.household = household;
  }

  /** What the editor would ask before saving an edit: the facts, by kind. */
  questions(medicineId, changes, fields) {
    const {household, now} = this;
    const write = readWrite({
      id: 'draft',
      type: 'editMedicine',
      at: now,
      medicineId,
      changes,
      ...fields,
    });
    const after = editedMedicine(household, write, {at: now, now});
    return Object.fromEntries(
      questionsBeforeSaving(household, after, now).map(({kind, facts}) => [
        kind,
        facts,
      ]),
    );
  }

  add(medicineId, fields) {
    return this.write('addMedicine', {
      medicineId,
      medicine: medicineWith({name: medicineId, ...fields}),
    });
  }

  edit(medicineId, changes, fields, actorId) {
    return this.write(
      'editMedicine',
      {medicineId, changes, ...fields},
      actorId,
    );
  }

  reschedule(medicineId, schedule, fields, actorId) {
    const changes = {
      schedule: {...this.medicine(medicineId).schedules[0], ...schedule},
    };
    return this.write(
      'editMedicine',
      {medicineId, changes, ...fields},
      actorId,
    );
  }

  withBox(model = 'first') {
    return this.fromBox('pairBox', {firmware: '1', ...FEATURES[model]});
  }

  fromBox(type, fields, actorId) {
    return this.write(type, {serial: 'PB-1', ...fields}, actorId);
  }

  /** What the box would be sent now. */
  commands() {
    return commandsFor(this.household, this.household.box.held, this.now);
  }

  /** The box confirms all that is waiting for it. */
  obey() {
    const held = Object.fromEntries(
      this.commands().map(({slot, rev, value = null}) => [slot, {rev, value}]),
    );
    return this.fromBox('confirmSlots', {held, seenAt: this.now}).write(
      'hearBoxEvents',
      {events: []},
    );
  }

  /** The box says its battery level, and its counts by compartment. */
  status({batt = 90, ...byLid} = {}, fields) {
    const counts = [1, 2, 3, 4, 5, 6, 7].map(no => byLid[no] ?? 0);
    const events = [{ev: 'status', batt, counts}];
    return this.write('hearBoxEvents', {events, ...fields});
  }

  view(no) {
    return compartmentView(this.household, no, this.now);
  }

  lock(no, on = true) {
    return this.write('setLock', {no, on});
  }

  handle(purpose, ...lids) {
    return this.write('startHandling', {lids, purpose});
  }

  /** The questions and warnings that openings have raised. */
  asked() {
    return openQuestions(this.household, this.now);
  }

  answer(answer, {opening, dose} = this.asked()[0]) {
    const write = {openingId: opening.id, doseId: dose?.id, answer};
    return this.write('answerOpening', write);
  }

  stock(medicineId = 'a') {
    return this.household.medicines[medicineId].stock;
  }

  extras() {
    return Object.values(this.household.doses).filter(
      ({scheduleId}) => scheduleId === null,
    );
  }

  /** The kinds of notice so far, apart from missed doses. */
  told() {
    return this.notices()
      .map(({kind}) => kind)
      .filter(kind => kind !== 'missed');
  }

  medicine(id) {
    return asItStands(this.household.medicines[id], this.now);
  }

  doses(days = 0) {
    return dosesBetween(
      this.household,
      this.at('00:00', days),
      this.at('00:00', days + 1),
    );
  }

  times(days) {
    return this.doses(days).map(({time}) => time);
  }

  states(days) {
    return this.doses(days).map(dose => stateOf(dose, this.now));
  }

  take(dose = this.doses()[0], fields) {
    return this.write('reportDose', {
      doseId: dose.id,
      state: 'taken',
      ...fields,
    });
  }

  skip(dose = this.doses()[0]) {
    return this.take(dose, {state: 'skipped'});
  }

  undo(dose = this.doses()[0]) {
    return this.write('undoReport', {
      doseId: dose.id,
      reportId: dose.report.id,
    });
  }

  /** Opens a lid now, or at `event.t`. Returns how the opening was judged. */
  open(c, event) {
    const before = this.household.openings;
    this.write('hearBoxEvents', {
      events: [{ev: 'opened', c, t: toSeconds(this.now), ...event}],
    });
    return Object.values(this.household.openings).find(({id}) => !before[id]);
  }

  /** Does the server's timed work, and returns every notice so far. */
  notices() {
    const since = Math.min(this.reviewAt, this.now - DAY);
    const {household, nextReviewAt} = review(this.household, {
      now: this.now,
      since,
    });
    this.#store(household);
    this.reviewAt = nextReviewAt;
    return Object.values(household.notices);
  }
}
