import {addMember, newHousehold} from '../../domain/circle.js';
import {dosesBetween, stateOf} from '../../domain/doses/timeline.js';
import {newProfile} from '../../domain/input/people.js';
import {editedMedicine} from '../../domain/medicines/editing.js';
import {asItStands} from '../../domain/medicines/prescriptions.js';
import {questionsBeforeSaving} from '../../domain/medicines/questions.js';
import {review} from '../../domain/review.js';
import {DAY, dayOfDate, instantOf, toSeconds} from '../../domain/time.js';
import {applyWrite, readWrite} from '../../domain/writes.js';
import {medicineWith} from './medicines.js';
import {shapeFaults} from './shapes.js';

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

  /** A wall time on the first day, or `days` after it. */
  at(time, days = 0) {
    return instantOf(dayOfDate(this.date) + days, time, this.zone);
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

  withBox(basic = false) {
    return this.write('pairBox', {serial: 'PB-1', firmware: '1', basic});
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
