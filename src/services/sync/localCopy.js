import {Mutex} from 'async-mutex';
import {
  EMPTY_HOUSEHOLD,
  withChanges,
  withoutOldHistory,
} from '../../../domain/household.js';
import {Refusal} from '../../../domain/refusal.js';
import {isSame} from '../../../domain/versions.js';
import {
  FORMAT,
  MOST_WRITES_AT_ONCE,
  applyWrite,
  readWrite,
} from '../../../domain/writes.js';
import {createSignal} from '../signal.js';

const NO_COPY = {
  version: 0,
  household: EMPTY_HOUSEHOLD,
  place: 0,
  refusals: [],
};
const MOST_REFUSALS = 50;

const keyOf = ({place}) => `write/${place}`;

/** Doses are cached by their prescriptions, which a change of stock need not replace. */
function keepingDoses(change, {medicines}) {
  const {kind, id, data} = change;
  const prescriptions =
    kind === 'medicines' && data && medicines[id]?.prescriptions;
  return prescriptions && isSame(prescriptions, data.prescriptions)
    ? {...change, data: {...data, prescriptions}}
    : change;
}

/**
 * One household on this phone: the server's last copy, with the queue of this
 * phone's writes applied on top. Each write has a storage key of its own, and
 * the copy says how much of the queue it contains, so no step depends on two
 * keys both landing.
 */
export class LocalCopy {
  state = createSignal({household: EMPTY_HOUSEHOLD, waiting: 0, refusals: []});
  #copy = NO_COPY;
  #queue = [];
  #lastPlace = 0;
  #syncing = new Mutex();

  constructor({userId, storage, exchange, now, newId, onStored}) {
    Object.assign(this, {userId, storage, exchange, now, newId, onStored});
  }

  get household() {
    return this.state.get().household;
  }

  get version() {
    return this.#copy.version;
  }

  get hasQueue() {
    return this.#queue.length > 0;
  }

  get isSyncing() {
    return this.#syncing.isLocked();
  }

  async open() {
    this.#copy = (await this.storage.read('copy')) ?? NO_COPY;
    const entries = await this.storage.readAll('write/');
    this.#queue = entries.sort((a, b) => a.place - b.place);
    this.#lastPlace = Math.max(this.#copy.place, entries.at(-1)?.place ?? 0);
    await this.#dropSettled();
  }

  /**
   * Shows a write at once, and resolves when it is stored. A heartbeat is
   * a sign of life, which the next one replaces if it has not been sent.
   */
  async write(type, fields, {isHeartbeat = false} = {}) {
    const write = readWrite({
      ...fields,
      id: this.newId(),
      type,
      at: this.now(),
    });
    const household = this.#apply(this.household, write);
    const outdated = this.#queue
      .slice(-1)
      .filter(last => isHeartbeat && last.isHeartbeat);
    const entry = {place: ++this.#lastPlace, write, isHeartbeat};
    const stored = this.storage.save(keyOf(entry), entry);
    this.#queue.push({...entry, stored});
    this.#show(household);
    try {
      await stored;
    } catch (error) {
      this.#queue = this.#queue.filter(({place}) => place !== entry.place);
      this.#replay();
      throw error;
    }
    if (outdated.length > 0)
      await this.#drop(({place}) => place === outdated[0].place);
    this.onStored();
  }

  /** Resolves once everything now on show would survive a kill. */
  whenStored() {
    return Promise.all(this.#queue.map(({stored}) => stored));
  }

  /** Sends the queue in order and takes what changed. A failure drops nothing. */
  sync() {
    return this.#syncing.runExclusive(async () => {
      do {
        const batch = this.#queue.slice(0, MOST_WRITES_AT_ONCE);
        await this.whenStored();
        const writes = batch.map(({write}) => write);
        const reply = await this.exchange({
          format: FORMAT,
          knownVersion: this.version,
          writes,
        });
        await this.#adopt(reply, batch);
      } while (this.hasQueue);
    });
  }

  dismissRefusals() {
    this.#copy = {...this.#copy, refusals: []};
    this.#show(this.household);
    return this.storage.save('copy', this.#copy);
  }

  async #adopt({version, results, changes, isWhole}, batch) {
    const before = this.#copy;
    const base = isWhole ? EMPTY_HOUSEHOLD : before.household;
    const refused = results.flatMap(({id, refusal}, index) =>
      refusal ? {id, at: batch[index].write.at, ...refusal} : [],
    );
    const copy = {
      version,
      household: withoutOldHistory(
        withChanges(
          base,
          changes.map(change => keepingDoses(change, base)),
        ),
        this.now(),
      ),
      place: batch.at(-1)?.place ?? before.place,
      refusals: [...before.refusals, ...refused].slice(-MOST_REFUSALS),
    };
    await this.storage.save('copy', copy);
    this.#copy = copy;
    await this.#dropSettled();
  }

  #dropSettled() {
    const dropped = this.#drop(({place}) => place <= this.#copy.place);
    this.#replay();
    return dropped;
  }

  #drop(test) {
    const keys = this.#queue.filter(test).map(keyOf);
    this.#queue = this.#queue.filter(entry => !test(entry));
    return keys.length > 0 && this.storage.remove(keys);
  }

  #apply(household, write) {
    return applyWrite(household, write, {actorId: this.userId, now: write.at});
  }

  #replay() {
    const household = this.#queue.reduce((next, {write}) => {
      try {
        return this.#apply(next, write);
      } catch (error) {
        // It stays queued: only the server's refusal is final.
        if (error instanceof Refusal) return next;
        throw error;
      }
    }, this.#copy.household);
    this.#show(household);
  }

  #show(household) {
    const waiting = this.#queue.filter(({isHeartbeat}) => !isHeartbeat).length;
    this.state.update({household, waiting, refusals: this.#copy.refusals});
  }
}
