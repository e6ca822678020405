import {Mutex} from 'async-mutex';
import {EMPTY_HOUSEHOLD} from '../../../domain/household.js';
import {Refusal} from '../../../domain/refusal.js';
import {writeText} from '../../../domain/wording/writes.js';
import {
  FORMAT,
  MOST_WRITES_AT_ONCE,
  applyWrite,
  readWrite,
} from '../../../domain/writes.js';
import {atTrueTime, isPossibleTime} from '../../../domain/wrongClock.js';
import {createSignal} from '../signal.js';
import {DAMAGED, ignoreFull} from '../storage.js';
import {putBack} from './putBack.js';
import {NO_COPY, saveCopy, withReply} from './storedCopy.js';

const keyOf = ({place}) => `write/${place}`;
const placeOf = key => Number(key.split('/')[1]);
const isByPerson = ({isHeartbeat, isQuiet}) => !isHeartbeat && !isQuiet;

/**
 * One household on this phone: the server's last copy, with the queue of this
 * phone's writes applied on top. Each write has a storage key of its own, and
 * the copy says how much of the queue it contains, so no step depends on two
 * keys both landing.
 */
export class LocalCopy {
  /** `isLost`: no copy could be read, and none has been fetched yet. `isFull`: a save has failed. */
  state = createSignal({
    household: EMPTY_HOUSEHOLD,
    waiting: 0,
    refusals: [],
    isLost: false,
    isFull: false,
  });
  #copy = NO_COPY;
  #queue = [];
  #lastPlace = 0;
  #syncing = new Mutex();

  /** `call` is the API for this senior, and `warn` takes a kind of warning and its values. */
  constructor({userId, storage, call, clock, newId, onStored, warn}) {
    Object.assign(this, {userId, storage, call, clock, newId, onStored, warn});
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

  get isForgotten() {
    return Boolean(this.#copy.isForgotten);
  }

  /** A line for each unsent write that a person made. */
  get unsent() {
    return this.#linesFor(this.#queue);
  }

  /** With `isExpected`, this phone has held a copy before. */
  async open({isExpected}) {
    const stored = await this.storage.read('copy');
    this.#copy = stored ?? NO_COPY;
    const rows = await this.storage.readAll('write/');
    const damaged = rows.flatMap(([key, entry]) =>
      entry === DAMAGED ? key : [],
    );
    this.#queue = rows
      .flatMap(([, entry]) => (entry === DAMAGED ? [] : entry))
      .sort((a, b) => a.place - b.place);
    this.#lastPlace = Math.max(
      this.#copy.place,
      this.#queue.at(-1)?.place ?? 0,
    );
    this.state.update({isLost: isExpected && !stored});
    await this.#dropSettled();
    const count = damaged.filter(key => placeOf(key) > this.#copy.place).length;
    if (count > 0) await this.warn('damagedWrites', {count});
    if (damaged.length > 0) await this.storage.remove(damaged);
  }

  /**
   * Shows a write at once, and resolves when it is stored. A heartbeat is
   * a sign of life, which the next one replaces if it has not been sent. A
   * quiet write is the app's own, so no person is told what becomes of it.
   */
  async write(type, fields, {isHeartbeat = false, isQuiet} = {}) {
    const {clock} = this;
    const write = readWrite({
      ...fields,
      id: this.newId(),
      type,
      at: clock.now(),
    });
    const household = this.#apply(this.household, write);
    const outdated = this.#queue
      .slice(-1)
      .filter(last => isHeartbeat && last.isHeartbeat);
    const place = ++this.#lastPlace;
    const entry = {place, write, isHeartbeat, isQuiet, heardAt: clock.heardAt};
    const stored = this.storage.save(keyOf(entry), entry);
    this.#queue.push({...entry, stored});
    this.#show(household);
    try {
      await stored;
    } catch (error) {
      this.#queue = this.#queue.filter(one => one.place !== place);
      this.state.update({isFull: true});
      this.#replay();
      throw error;
    }
    if (outdated.length > 0)
      await this.#drop(one => one.place === outdated[0].place);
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
        await this.#exchange().catch(async error => {
          if (error.code !== 'restored') throw error;
          await this.putBack();
          await this.#exchange();
        });
      } while (this.hasQueue);
    });
  }

  /** Gives a restored server what it lost. Resolves to whether it had lost anything. */
  async putBack() {
    const send = request => this.call('putBack', request);
    const lines = await putBack(this.#copy, send, this.clock.now());
    this.#copy = {...this.#copy, version: 0, seal: undefined};
    if (lines) await this.warn('restored', {lines});
    return Boolean(lines);
  }

  /** Mends the writes that a wrong clock made, now that it has been moved by `shift`. */
  async mendTimes(shift) {
    const now = this.clock.now();
    const isSound = ({write, heardAt}) =>
      isPossibleTime(write.at, {heardAt, now});
    if (this.#queue.every(isSound)) return;
    const [moved, dropped] = [[], []];
    let {household} = this.#copy;
    for (const entry of this.#queue) {
      if (!isSound(entry)) {
        const {heardAt} = entry;
        const write = atTrueTime(household, entry.write, {shift, heardAt, now});
        (write ? moved : dropped).push(entry);
        if (!write) continue;
        entry.write = write;
      }
      household = this.#applyIfAllowed(household, entry.write);
    }
    const told = {
      moved: this.#linesFor(moved),
      misdated: this.#linesFor(dropped),
    };
    const saves = moved.map(({stored, ...entry}) =>
      this.storage.save(keyOf(entry), entry).catch(ignoreFull),
    );
    const dropping = this.#drop(entry => dropped.includes(entry));
    this.#show(household);
    for (const [kind, lines] of Object.entries(told))
      if (lines.length > 0) await this.warn(kind, {lines});
    await Promise.all([...saves, dropping]);
  }

  /** Removes the household. The queue stays until the server says that access has ended. */
  forget() {
    this.#copy = {...NO_COPY, place: this.#copy.place, isForgotten: true};
    this.#replay();
    return this.#save();
  }

  dismissRefusals() {
    this.#copy = {...this.#copy, refusals: []};
    this.#show(this.household);
    return this.#save();
  }

  async #exchange() {
    const {version: knownVersion, seal} = this.#copy;
    const batch = this.#queue.slice(0, MOST_WRITES_AT_ONCE);
    await this.whenStored();
    const sentAt = this.clock.now();
    const reply = await this.call('sync', {
      format: FORMAT,
      knownVersion,
      sentAt,
      putsBack: Boolean(seal),
      hasMore: this.#queue.length > batch.length,
      writes: batch.map(({write}) => write),
    });
    // It was forgotten meanwhile, and a few changes would pass for the whole.
    if (this.isForgotten && !reply.isWhole) return;
    const copy = withReply(this.#copy, reply, batch, sentAt);
    const fits = await saveCopy(this.storage, copy, sentAt);
    this.#copy = copy;
    const dropped = this.#dropSettled();
    this.state.update({isLost: false, isFull: !fits});
    await dropped;
  }

  async #save() {
    const fits = await saveCopy(this.storage, this.#copy, this.clock.now());
    this.state.update({isFull: !fits});
  }

  #linesFor(entries) {
    return entries
      .filter(isByPerson)
      .flatMap(({write}) => writeText(this.household, write) ?? []);
  }

  #dropSettled() {
    const dropped = this.#drop(({place}) => place <= this.#copy.place);
    this.#replay();
    return dropped;
  }

  // A key that cannot be removed does no harm: the server applies a write once.
  #drop(test) {
    const keys = this.#queue.filter(test).map(keyOf);
    this.#queue = this.#queue.filter(entry => !test(entry));
    return keys.length > 0 && this.storage.remove(keys).catch(() => {});
  }

  #apply(household, write) {
    return applyWrite(household, write, {actorId: this.userId, now: write.at});
  }

  /** A write that fails here stays queued: only the server's refusal is final. */
  #applyIfAllowed(household, write) {
    try {
      return this.#apply(household, write);
    } catch (error) {
      if (error instanceof Refusal) return household;
      throw error;
    }
  }

  #replay() {
    this.#show(
      this.#queue.reduce(
        (next, {write}) => this.#applyIfAllowed(next, write),
        this.#copy.household,
      ),
    );
  }

  #show(household) {
    const waiting = this.#queue.filter(isByPerson).length;
    this.state.update({household, waiting, refusals: this.#copy.refusals});
  }
}
