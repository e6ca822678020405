import {HOUR, MINUTE, when} from './calendar.js';
import {dosesOf, isTaken, takenOf} from './story.js';

const medicineIdOf = ({doseId}) => doseId.split(/[_:]/)[0];

/** Follows what family is told of doses and lids, and holds it against the server's story. */
export class Family {
  #missed = new Set();
  #warnings = [];
  #lids = [];

  constructor(judge) {
    this.judge = judge;
  }

  #hearMissed(line) {
    const {hearsay, now, fail} = this.judge;
    const id = medicineIdOf(line);
    const name = `${line.name} at ${when(line.dueAt)}`;
    const dose = dosesOf(hearsay.server.medicines[id]).find(
      ({due}) => due === line.dueAt,
    );
    const isMissed = dose && !dose.record && now() >= dose.due + HOUR;
    if (!isMissed || dose.knownAt > dose.due || dose.amount !== line.amount)
      fail(`family was wrongly told that ${name} was missed`);
    if (this.#missed.has(`${id} ${line.dueAt}`))
      fail(`family was told twice that ${name} was missed`);
    this.#missed.add(`${id} ${line.dueAt}`);
  }

  #hearCorrection(line) {
    const {hearsay, fail} = this.judge;
    const {doseId, dueAt, outcome} = line;
    const id = medicineIdOf(line);
    const dose = dosesOf(hearsay.server.medicines[id]).find(
      ({due}) => due === dueAt,
    );
    const warning = this.#warnings.find(
      one => one.doseId === doseId && one.stands,
    );
    const isAboutWarning = ['undone', 'allowed', 'putBack'].includes(outcome);
    const isTrue = {
      taken: isTaken(dose?.record),
      opened: isTaken(dose?.record),
      skipped: dose?.record?.state === 'skipped',
      paused: !dose,
      unscheduled: !dose,
    };
    const stood = isAboutWarning
      ? warning
      : this.#missed.delete(`${id} ${dueAt}`);
    if (!stood || isTrue[outcome] === false)
      fail(
        `family got a false correction of ${line.name} at ${when(dueAt)}: ${outcome}`,
      );
    if (isAboutWarning && warning) warning.stands = false;
  }

  hear({kind, doses = [], no, happenedAt}) {
    if (kind === 'missed') doses.forEach(line => this.#hearMissed(line));
    if (kind === 'corrected') doses.forEach(line => this.#hearCorrection(line));
    if (kind === 'tooMuch')
      this.#warnings.push(...doses.map(line => ({...line, stands: true})));
    if (['openedAgain', 'lidForced', 'wrongCompartment'].includes(kind)) {
      const told = `${kind} ${no} ${happenedAt}`;
      if (!this.#lidsToTell().includes(told) || this.#lids.includes(told))
        this.judge.fail(
          `family was wrongly told ${kind} of lid ${no} at ${when(happenedAt)}`,
        );
      this.#lids.push(told);
    }
  }

  #lidsToTell() {
    const {hearsay, now} = this.judge;
    const {openings, told} = hearsay.server;
    const wrong = Object.values(openings).filter(
      ({isWrongLid, answer, at}) =>
        isWrongLid &&
        answer !== 'no' &&
        now() >= at + (answer ? 0 : 10 * MINUTE),
    );
    return [
      ...told,
      ...wrong.map(({lid, at}) => `wrongCompartment ${lid} ${at}`),
    ];
  }

  /** By now, family has heard all that it should. */
  requireAllTold() {
    const {hearsay, coverage, now, fail} = this.judge;
    const open = new Set();
    for (const medicine of Object.values(hearsay.server.medicines)) {
      const {id, name, warnings} = medicine;
      for (const dose of dosesOf(medicine)) {
        const {due, record, knownAt} = dose;
        if (now() < due + HOUR) break;
        coverage.note('family', medicine, dose);
        if (record) continue;
        open.add(`${id} ${due}`);
        if (knownAt <= due && !this.#missed.has(`${id} ${due}`))
          fail(`family was not told that ${name} at ${when(due)} was missed`);
      }
      const told = this.#warnings.filter(line => medicineIdOf(line) === id);
      const counts = [told.length, told.filter(({stands}) => stands).length];
      const wanted = [
        warnings,
        takenOf(medicine).filter(one => one.isWarned).length,
      ];
      if (`${counts}` !== `${wanted}`)
        fail(
          `family's warnings of too much ${name}, sent and standing, are ${counts} and not ${wanted}`,
        );
    }
    for (const alert of this.#missed) {
      if (!open.has(alert)) fail(`the alert for ${alert} was not corrected`);
    }
    for (const told of this.#lidsToTell()) {
      if (!this.#lids.includes(told)) fail(`family was not told ${told}`);
    }
  }
}
