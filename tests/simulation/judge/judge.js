import {judgeBasicContact} from './basicBox.js';
import {judgeAlert} from './box.js';
import {BoxMemory} from './boxMemory.js';
import {MINUTE, when} from './calendar.js';
import {Coverage} from './coverage.js';
import {Family} from './family.js';
import {Health} from './health.js';
import {Hearsay} from './hearsay.js';
import {judgeLedger} from './ledger.js';

// Nothing in this folder imports from the product.

/** Watches one household, and collects what it finds wrong in `violations`. */
export class Judge {
  violations = [];
  coverage = new Coverage();
  family = new Family(this);
  health = new Health(this);
  #disturbedAt = 0;
  #judged = new WeakSet();
  #awaited = null;

  fail = text => void this.violations.push(`${when(this.now())} ${text}`);

  /** Every story that somebody holds. */
  stories = () => [
    ...new Set([
      this.hearsay.server,
      ...this.names.map(name => this.hearsay.storyOf({name})),
    ]),
  ];

  constructor({box, model, days, names, now, pills}) {
    Object.assign(this, {box, model, days, names, now});
    const {fail} = this;
    this.hearsay = new Hearsay({now, fail, pills});
    this.memory = new BoxMemory({
      hearsay: this.hearsay,
      isBasic: model === 'basic',
      now,
      fail,
    });
  }

  seeCommand(handset, command) {
    if (command.op === 'alert') judgeAlert(this, handset, command.c);
    this.memory.seeCommand(handset, command);
  }

  /** A paired phone has been in range, with or without a fault in the exchange. */
  seeContact(handset, wasDisturbed) {
    this.health.seeReached();
    if (wasDisturbed) return void (this.#disturbedAt = this.now());
    this.memory.seeContact(handset);
    this.health.seeContact(handset);
    if (this.box.data.log.length > 0) this.fail('the box still holds openings');
    if (this.model === 'basic')
      judgeBasicContact(this, handset, this.#disturbedAt);
  }

  seeMemoryLoss() {
    for (const {c, t} of this.box.data.log)
      this.hearsay.openings.get(`${c}-${t}`).wasLost = true;
    this.#disturbedAt = this.now();
    this.memory.wipe();
    this.health.begin('reset');
  }

  /** Family's news may wait 2 minutes for the rest of a phone's queue. */
  seeBatch(name, {hasMore}) {
    if (hasMore) this.#awaited = {name, until: this.now() + 2 * MINUTE};
    else if (this.#awaited?.name === name) this.#awaited = null;
  }

  /** The server has changed these records, and now holds `household`. */
  seeServer(household, changes, familyIds) {
    const notices = changes
      .filter(
        ({kind, data}) =>
          kind === 'notices' && familyIds.every(id => data?.to.includes(id)),
      )
      .map(({data}) => data);
    for (const notice of inOrder(notices)) {
      this.family.hear(notice);
      this.health.hear(notice);
    }
    const isWaiting = this.#awaited && this.now() < this.#awaited.until;
    if (!isWaiting) this.family.requireAllTold();
    const changed = changes.map(({id, data}) => data?.medicineId ?? id);
    for (const medicine of Object.values(this.hearsay.server.medicines)) {
      if (this.#judged.has(medicine) && !changed.includes(medicine.id))
        continue;
      this.#judged.add(medicine);
      judgeLedger(this, household, medicine);
    }
  }
}

// A warning and its correction can be sent in the same moment.
const inOrder = notices =>
  notices.sort((a, b) => (b.kind === 'tooMuch') - (a.kind === 'tooMuch'));
