import {createStandInApi} from './memoryApi.js';
import {Phone} from '../../src/services/phone.js';
import {createPracticeLink} from '../../src/services/practiceBox/practiceLink.js';
import {TrueClock} from '../../src/services/sync/trueClock.js';
import {upgradeStorage} from '../../src/services/upgradeStorage.js';
import {createSecretsFake, createStorageFake} from './storage.js';

const NEVER = () => new Promise(() => {});

/**
 * A phone's hardware, on which the real app code can be started and killed.
 * Every use of storage, the network or the radio is a step; a kill can fall
 * just before or just after any of them.
 */
export class Handset {
  storage = createStorageFake();
  secrets = createSecretsFake();
  logged = [];
  /** How far the phone's own clock is ahead. */
  clockError = 0;
  app = null;
  #life = null;
  #ids = 0;

  constructor({name, server, now, room}) {
    Object.assign(this, {name, now, room, api: createStandInApi(server)});
  }

  get senior() {
    return this.app?.seniors[0];
  }

  get household() {
    return this.senior?.copy.household;
  }

  /** The warnings on its screen, each as one text. */
  get warnings() {
    const {warnings} = this.app.account.state.get();
    return warnings.map(({title, text}) => `${title}\n${text}`);
  }

  async start() {
    const life = {stepsLeft: Infinity, isOver: false};
    life.ended = new Promise(resolve => (life.end = resolve));
    this.#life = life;
    const log = line => this.logged.push(line);
    const link = this.room && createPracticeLink(this.room, {log});
    const connect = async (...parts) =>
      this.#mortal(life, await link.connect(...parts));
    const phoneNow = () => this.now() + this.clockError;
    const app = new Phone({
      asyncStorage: this.#mortal(life, this.storage),
      secrets: this.#mortal(life, this.secrets),
      api: this.#mortal(life, this.api),
      links: {practice: this.#mortal(life, {connect})},
      // Nothing depends on when the clock is saved, so that is not a step.
      clock: new TrueClock({asyncStorage: this.storage, phoneNow}),
      newId: () => `${this.name}-${++this.#ids}`,
      replyWithin: 1,
      log,
    });
    await upgradeStorage(this.storage);
    await app.open();
    this.app = app;
  }

  killAfter(steps) {
    this.#life.stepsLeft = steps;
  }

  kill() {
    this.#life.isOver = true;
    this.#life.end();
    this.app = null;
    this.room?.dropLink();
  }

  async restart() {
    this.kill();
    await this.start();
  }

  /** Resolves when the work is done, or when the app has died at it. */
  async use(work) {
    return this.app
      ? Promise.race([work(this.app), this.#life.ended])
      : undefined;
  }

  /** Makes a write, and lets the box hear of it if it is near. */
  async write(type, fields) {
    await this.use(() => this.senior.copy.write(type, fields));
    await this.syncBox();
  }

  syncBox() {
    return this.use(() => this.senior?.box.retryNow());
  }

  /** Resolves to whether the exchange with the server worked. */
  async sync() {
    const worked = await this.use(app =>
      app.refresh().then(
        () => true,
        error => {
          if (!/was lost/.test(error.message) && !this.api.faults.refuse)
            throw error;
        },
      ),
    );
    await this.syncBox();
    return Boolean(worked);
  }

  pair() {
    const {serial: deviceId, code} = this.room.box.data;
    return this.use(() =>
      this.senior.box.pair({via: 'practice', deviceId, code}),
    );
  }

  #mortal(life, part) {
    const survives = () => {
      if (!life.isOver && life.stepsLeft-- <= 0) this.kill();
      return !life.isOver;
    };
    const step =
      name =>
      async (...parts) => {
        if (!survives()) return NEVER();
        const outcome = part[name](...parts);
        await outcome.catch(() => {});
        return survives() ? outcome : NEVER();
      };
    return Object.fromEntries(
      Object.keys(part).map(name => [name, step(name)]),
    );
  }
}
