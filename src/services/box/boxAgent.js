import {FAREWELL} from '../../../domain/box/commands.js';
import {SECOND} from '../../../domain/time.js';
import {createSignal} from '../signal.js';
import {BasicVisit} from './basicVisit.js';
import {BoxError} from './boxLink.js';
import {Conversation} from './conversation.js';
import {FullVisit} from './fullVisit.js';

const LONGEST_BACK_OFF = 30 * SECOND;

/** Keeps one senior's box in step with their household, whenever it is near. */
export class BoxAgent {
  /** `pairing` is {serial, deviceId, via, needsCode}; `problem` an error code. */
  state = createSignal({pairing: null, isConnected: false, problem: null});
  #visit = null;
  #connecting = null;
  #running = null;
  #isWanted = false;
  #failures = 0;
  #retryAt = 0;

  constructor({seniorId, copy, shelf, secrets, links, now, log, replyWithin}) {
    Object.assign(this, {seniorId, copy, shelf, secrets, links, now, log});
    this.replyWithin = replyWithin;
    this.secretName = `boxKey.${seniorId}`;
  }

  get #pairing() {
    return this.state.get().pairing;
  }

  /** The household gave this box up, so it must be unlocked and silenced. */
  get #isRetired() {
    return this.copy.household.box?.id !== this.#pairing.serial;
  }

  async open() {
    this.state.update({pairing: await this.shelf.read('pairing')});
    this.copy.state.subscribe(() => this.#visit && this.run());
  }

  /** Connects if it is time to, and does whatever is waiting. Never rejects. */
  run() {
    this.#isWanted = true;
    this.#running ??= this.#runWhileWanted();
    return this.#running;
  }

  /** As run, for when something has changed that makes a connection likely. */
  retryNow() {
    this.#retryAt = 0;
    return this.run();
  }

  async pair({via, deviceId, code}) {
    const talk = await this.#talkTo({via, deviceId});
    try {
      const {serial, fw, features, key} = await talk.ask(
        {op: 'pair', code, owner: this.seniorId},
        ({ev}) => ev === 'paired',
      );
      await this.abandon();
      const basic = !features.includes('full');
      await this.copy.write('pairBox', {serial, firmware: fw, basic});
      await this.secrets.save(this.secretName, key);
      const pairing = {serial, deviceId, via, needsCode: false};
      await this.shelf.save('pairing', pairing);
      this.#begin(talk, {...pairing, key});
      this.state.update({pairing, problem: null});
    } catch (error) {
      await talk.close();
      throw error;
    }
    await this.retryNow();
  }

  /** Drops this phone's pairing, and leaves the box as it is. */
  async abandon() {
    if (!this.#pairing) return;
    this.state.update({pairing: null, problem: null});
    this.#connecting?.abort();
    await this.#visit?.talk.close();
    await this.shelf.remove(['pairing']);
    await this.secrets.remove(this.secretName);
  }

  async #runWhileWanted() {
    // Lets the change that asked for this run finish first.
    await Promise.resolve();
    while (this.#isWanted) {
      this.#isWanted = false;
      const pairing = this.#pairing;
      await this.#step().catch(error => this.#fail(error, pairing));
    }
    this.#running = null;
  }

  async #step() {
    const pairing = this.#pairing;
    if (!pairing || !this.copy.household.profile) return;
    if (pairing.needsCode) return this.#isRetired ? this.abandon() : undefined;
    if (!this.#visit) {
      if (this.now() < this.#retryAt) return;
      const key = await this.secrets.read(this.secretName);
      if (!key) throw new BoxError('needsCode');
      this.#connecting = new AbortController();
      const options = {signal: this.#connecting.signal, isPatient: true};
      const talk = await this.#talkTo(pairing, options);
      this.#connecting = null;
      this.#begin(talk, {...pairing, key});
    }
    const visit = this.#visit;
    if (this.#isRetired) return this.#sayFarewell(visit);
    await visit.work();
    this.#failures = 0;
    this.state.update({isConnected: visit.talk.isOpen, problem: null});
  }

  #talkTo({via, deviceId}, options) {
    const {links, replyWithin} = this;
    return Conversation.open(links[via], deviceId, {replyWithin, ...options});
  }

  #begin(talk, pairing) {
    const {copy, now} = this;
    const Visit = copy.household.box?.basic ? BasicVisit : FullVisit;
    const onNews = () => this.run();
    this.#visit = new Visit({talk, pairing, copy, now, onNews});
    talk.onClose = () => {
      this.#visit = null;
      this.state.update({isConnected: false});
      // At once, since iOS runs no timer in the background.
      this.run();
    };
  }

  async #sayFarewell(visit) {
    visit.talk.onNews = () => {};
    await visit.hello();
    for (const message of FAREWELL) await visit.talk.send(message);
    await this.abandon();
  }

  async #fail(error, pairing) {
    if (pairing !== this.#pairing) return;
    if (!(error instanceof BoxError)) this.log(`Pill box: ${error.stack}`);
    // The first retry is at once; after that the pause doubles.
    const pause = SECOND * (2 ** this.#failures++ - 1);
    this.#retryAt = this.now() + Math.min(pause, LONGEST_BACK_OFF);
    await this.#visit?.talk.close();
    this.state.update({
      problem: error instanceof BoxError ? error.code : 'failed',
    });
    if (error.code !== 'needsCode') return;
    this.state.update({pairing: {...pairing, needsCode: true}});
    await this.shelf.save('pairing', this.#pairing).catch(this.log);
  }
}
