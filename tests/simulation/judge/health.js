import {DAY, HOUR, MINUTE, when} from './calendar.js';
import {LIDS, dosesOf, lidOf, medicineIn, outingFor, stockOf} from './story.js';

const PARTS = {lowBattery: 'battery', flatBattery: 'battery'};

/** Follows what family is told of the box's health and of missing pills. */
export class Health {
  /** How often each trouble has really begun. */
  #began = {lowBattery: 0, flatBattery: 0, reset: 0, noPhone: 0};
  #told = {lowBattery: 0, flatBattery: 0, reset: 0, noPhone: 0};
  #standing = {};
  #resetAt = 0;
  #resetToldAt = 0;
  /** Each phone's last undisturbed exchange with the box, and the latest that the server knows of. */
  #contacts = {};
  #known = {at: 0};
  #reachedAt = 0;
  #losses = new Set();

  constructor(judge) {
    this.judge = judge;
  }

  begin(trouble) {
    this.#began[trouble] += 1;
    if (trouble === 'reset') this.#resetAt = this.judge.now();
  }

  seeReached() {
    this.#reachedAt = this.judge.now();
  }

  seeContact({name}) {
    const {box, now} = this.judge;
    this.#contacts[name] = {at: now(), battery: box.data.battery};
  }

  /** A phone has sent the server all that it had. */
  seeSent({name}) {
    if (this.#contacts[name]?.at >= this.#known.at)
      this.#known = this.#contacts[name];
  }

  #hearTrouble({trouble, isMended}) {
    const {now, fail} = this.judge;
    const part = PARTS[trouble] ?? 'contact';
    const stands = this.#standing[part] === trouble;
    if (trouble === 'reset') this.#resetToldAt = now();
    // A reset that is put right before the server hears of it is told in one notice.
    const isFound = !isMended || (trouble === 'reset' && !stands);
    const isTrue =
      trouble === 'silent'
        ? now() >= this.#known.at + DAY - 5 * MINUTE
        : this.#told[trouble] < this.#began[trouble];
    if (isFound ? stands || !isTrue : !stands)
      fail(
        `family was wrongly told of ${trouble}${isMended ? ', mended' : ''}`,
      );
    if (isFound) this.#told[trouble] += 1;
    if (!isMended || stands) this.#standing[part] = isMended ? null : trouble;
  }

  hear(notice) {
    if (notice.kind === 'boxTrouble') this.#hearTrouble(notice);
    if (!notice.loss) return;
    const {name} = notice.loss;
    if (!this.judge.hearsay.foundShort.has(name))
      this.judge.fail(`family was wrongly told that ${name} is missing`);
    this.#losses.add(name);
  }

  requireAllTold() {
    const {box, hearsay, now, fail} = this.judge;
    const {battery} = box.data;
    const trouble =
      (battery <= 5 && 'flatBattery') ||
      (battery <= 20 && 'lowBattery') ||
      null;
    const isKnown =
      this.#known.battery === battery && this.#known.at >= this.#reachedAt;
    if (isKnown && (this.#standing.battery ?? null) !== trouble)
      fail(
        `at a battery of ${battery}%, family was last told ${this.#standing.battery}`,
      );
    if (now() <= this.#reachedAt + DAY || this.#standing.contact) return;
    const wasDoseDue = Object.values(hearsay.server.medicines).some(
      medicine =>
        lidOf(medicine) &&
        dosesOf(medicine).some(
          dose =>
            dose.due > this.#reachedAt &&
            dose.due < now() - HOUR &&
            !outingFor(medicine, dose),
        ),
    );
    if (wasDoseDue)
      fail(`family was not told of the silence since ${when(this.#reachedAt)}`);
  }

  /** Once all is calm, no trouble stands, and no reset or loss has gone untold. */
  requireCalm() {
    const {box, hearsay, model, fail} = this.judge;
    if (Object.values(this.#standing).some(Boolean))
      fail(
        `family was never told that ${Object.values(this.#standing)} was mended`,
      );
    if (this.#resetToldAt < this.#resetAt)
      fail('family was not told of a reset');
    // The older boxes cannot show that every opening has been read.
    for (const lid of ['basic', 'first'].includes(model) ? [] : LIDS) {
      const medicine = medicineIn(hearsay.server, lid);
      // Nor can any box after a reset, until the lid is counted.
      if (
        !medicine?.isWhole ||
        (this.#resetAt && this.#resetToldAt >= medicine.count.at)
      )
        continue;
      const dose = Math.max(
        ...medicine.schedules.map(({amount}) => amount ?? 1),
        1,
      );
      const isLoss = stockOf(medicine) - box.compartment(lid).count >= dose;
      if (isLoss && !this.#losses.has(medicine.name))
        fail(`family was not told that ${medicine.name} is missing`);
    }
  }
}
