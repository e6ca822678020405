import crc32 from 'crc-32';
import {isListed} from '../../../domain/box/phones.js';
import {HOUR, MINUTE, offsetAt, toSeconds} from '../../../domain/time.js';
import {isSame} from '../../../domain/versions.js';
import {BoxError} from './boxLink.js';

const HEARTBEAT = 5 * MINUTE;

/** Names a paired phone to the household without giving its key away. */
export const phoneIdOf = key => `p${crc32.str(key) >>> 0}`;

/** What a basic and a full box have in common, for one connection. */
export class Session {
  /** How far each phone has read the openings, if the box says. */
  acks;
  /** What the box knows this phone by. */
  number = null;
  #status = null;
  #isStatusFresh = false;
  #clockSet = null;
  #storing = Promise.resolve();

  constructor({conversation, pairing, copy, now, onNews}) {
    Object.assign(this, {conversation, pairing, copy, now});
    conversation.onNews = message => {
      if (message.ev === 'status') {
        this.#status = message;
        this.#isStatusFresh = true;
      }
      // It may have been a newer status.
      if (message.ev === 'unreadable') this.#status = null;
      this.hear(message);
      onNews();
    };
  }

  get box() {
    return this.copy.household.box;
  }

  get phoneId() {
    return phoneIdOf(this.pairing.key);
  }

  get isListed() {
    return isListed(this.box, this.phoneId);
  }

  get isHeartbeatDue() {
    return this.now() >= this.box.lastSyncAt + HEARTBEAT;
  }

  get needsHello() {
    const at = this.now();
    return (
      !this.#clockSet ||
      Math.abs(at - this.#clockSet.at) >= HOUR ||
      this.copy.clock.toPhoneTime(0) !== this.#clockSet.error ||
      this.#offsetAt(at) !== this.#clockSet.offset
    );
  }

  /** Proves this phone to the box, and sets the box's clock. */
  async hello() {
    const at = this.now();
    const offset = this.#offsetAt(at);
    const {key, serial} = this.pairing;
    const welcome = await this.conversation.ask(
      {op: 'hello', key, t: toSeconds(at), off: offset / MINUTE},
      ({ev}) => ev === 'welcome',
    );
    if (welcome.serial !== serial) throw new BoxError('needsCode');
    this.#clockSet = {at, offset, error: this.copy.clock.toPhoneTime(0)};

    this.number = welcome.phone;
    return welcome;
  }

  write(type, fields, options) {
    const {serial} = this.pairing;
    return this.copy.write(
      type,
      {serial, phoneId: this.phoneId, ...fields},
      options,
    );
  }

  greet(memory) {
    return this.write('greetBox', {memory, number: this.number});
  }

  /** Shows openings the moment they arrive, whatever else is under way. */
  storeOpenings(events) {
    const stored = this.write('hearBoxEvents', {events, caughtUp: false});
    this.#storing = Promise.all([this.#storing, stored]);
    this.#storing.catch(() => this.conversation.close());
  }

  whenOpeningsStored() {
    return this.#storing;
  }

  confirm(held) {
    // Another phone's clock may run ahead, and this sighting is the latest.
    const sightings = Object.values(this.box.held).map(({at}) => at);
    const seenAt = Math.max(this.now(), ...sightings);
    return this.write('confirmSlots', {held, seenAt});
  }

  /** Tells the household the box's status, and that it has been heard from. */
  async checkIn() {
    await this.#storing;
    const {box, acks} = this;
    const status = this.#status;
    const counts = box.compartments.map(({pillCount}) => pillCount);
    const isNews =
      status &&
      this.#isStatusFresh &&
      (status.batt !== box.battery ||
        `${status.counts}` !== `${counts}` ||
        (acks && !isSame(acks, box.acks ?? {})) ||
        box.compartments.some(({countDiffers}) => countDiffers));
    this.#isStatusFresh = false;
    if (!this.conversation.isOpen || (!isNews && !this.isHeartbeatDue)) return;
    // Also one that was told before, since this write replaces an unsent heartbeat.
    const events = status ? [status] : [];
    await this.write('hearBoxEvents', {events, acks}, {isHeartbeat: true});
  }

  #offsetAt(at) {
    return offsetAt(at, this.copy.household.profile.timezone);
  }
}
