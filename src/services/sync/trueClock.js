import {HOUR, MINUTE} from '../../../domain/time.js';
import {createSignal} from '../signal.js';
import {ignoreFull, openStorage} from '../storage.js';

/** A smaller difference may be only the time that a reply took. */
const LEEWAY = 2 * MINUTE;
const LONGEST_EXCHANGE = MINUTE;

/** The server's time, as the phone's own clock plus what that was last found to lack. */
export class TrueClock {
  /** As of the last `check`. `isBehind` means before a time that the server has told. */
  state = createSignal({offset: 0, isBehind: false});
  /** The last time that the server told, which the present cannot be before. */
  heardAt = 0;
  #offset = 0;
  #lastAt = 0;
  #saved = {offset: 0, heardAt: 0};

  constructor({asyncStorage, phoneNow}) {
    this.phoneNow = phoneNow;
    this.storage = openStorage(asyncStorage, 'clock');
  }

  async open() {
    this.#saved = (await this.storage.read('state')) ?? this.#saved;
    this.#offset = this.#saved.offset;
    this.#lastAt = this.heardAt = this.#saved.heardAt;
    await this.check();
  }

  now = () => {
    const own = this.phoneNow();
    if (this.#wasPutRight(own)) this.#offset = 0;
    return (this.#lastAt = own + this.#offset);
  };

  /** What the phone's own clock, which its alarms follow, will read at a true time. */
  toPhoneTime = at => at - this.#offset;

  /**
   * Learns from a reply to a question asked at `askedAt`, by the phone's own
   * clock. Returns how far `now` has moved, or null if the reply proves nothing.
   */
  hear(serverAt, askedAt) {
    const own = this.phoneNow();
    const took = own - askedAt;
    if (!serverAt || took < 0 || took > LONGEST_EXCHANGE) return null;
    const before = this.now();
    if (Math.abs(serverAt - own) <= LEEWAY) this.#offset = 0;
    else if (Math.abs(serverAt - before) > LEEWAY)
      this.#offset = serverAt - own;
    this.heardAt = serverAt;
    this.#lastAt = own + this.#offset;
    return Math.round((this.#lastAt - before) / 1000) * 1000;
  }

  /** Tells the listeners of any change, and stores it. */
  async check() {
    const isBehind = this.now() < this.heardAt - 2 * LEEWAY;
    const {heardAt} = this;
    const offset = this.#offset;
    this.state.update({offset, isBehind});
    const isStale = Math.abs(heardAt - this.#saved.heardAt) > HOUR;
    if (offset === this.#saved.offset && !isStale) return;
    this.#saved = {offset, heardAt};
    await this.storage.save('state', this.#saved).catch(ignoreFull);
  }

  /**
   * With no server to ask, a clock that was ahead is taken as put right once it
   * has gone back, and one that was behind once it has leapt by about its error.
   */
  #wasPutRight(own) {
    const passed = own - this.#lastAt;
    const offset = this.#offset;
    if (passed < -MINUTE) return false;
    return offset < 0 ? passed + offset < -MINUTE : passed < offset / 10;
  }
}
