import {dosesOf} from './calendar.js';

const NUMBERS = [1, 2, 3, 4, 5, 6, 7];

/** What physically happened, noted as it happens. The judge reads this. */
export class Record {
  /** {c, at, boxAt, t, isRefill}: each time a lid moved. */
  openings = [];
  /** {type, c, at, doseId, due}: each tap on a dose, whether or not it was stored. */
  taps = [];
  /** For each compartment, what people asked of it and what the box was told. */
  compartments = Object.fromEntries(
    NUMBERS.map(c => [
      c,
      {
        schedules: [],
        pillsPerDose: null,
        locks: [],
        counts: [],
        topUps: [],
        told: null,
        toldLock: null,
        unlockKnownTo: 'all',
      },
    ]),
  );

  constructor(days, now) {
    Object.assign(this, {days, now});
  }

  dateOf(at) {
    return this.days.findLast(day => day.at('00:00') <= at)?.date;
  }

  /** `schedule` is null for a stop. */
  noteSchedule(c, schedule) {
    const doses = dosesOf(schedule, this.days);
    this.compartments[c].schedules.push({schedule, doses, at: this.now()});
  }

  noteUnlockKnown(c, handset) {
    const compartment = this.compartments[c];
    if (compartment.unlockKnownTo !== 'all')
      compartment.unlockKnownTo.add(handset);
  }

  noteMemoryLoss() {
    this.memoryLostAt = this.now();
    for (const compartment of Object.values(this.compartments)) {
      Object.assign(compartment, {told: null, toldLock: null});
    }
  }
}
