import {FAREWELL} from '../../../domain/box/commands.js';
import {SECOND} from '../../../domain/time.js';
import {createSignal} from '../signal.js';
import {BasicSession} from './basicSession.js';
import {BoxError} from './boxLink.js';
import {Conversation} from './conversation.js';
import {FullSession} from './fullSession.js';
import {phoneIdOf} from './session.js';

const LONGEST_BACK_OFF = 30 * SECOND;
const RADIO_FAULTS = ['outOfRange', 'dropped', 'timeout', 'writeFailed'];
const MOST_INSTANT_FAILURES = 5;

/** Keeps one senior's box in step with their household, whenever it is near. */
export class BoxAgent {
  /** `pairing` is {serial, deviceId, via, needsCode}; `problem` an error code. */
  state = createSignal({pairing: null, isConnected: false, problem: null});
  #session = null;
  #connecting = null;
  #running = null;
  #isWanted = false;
  #failures = 0;
  #instantFailures = 0;
  #failedAt = 0;
  #retryAt = 0;

  constructor({
    seniorId,
    copy,
    storage,
    secrets,
    links,
    now,
    log,
    replyWithin,
  }) {
    Object.assign(this, {seniorId, copy, storage, secrets, links, now, log});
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
    this.state.update({pairing: await this.storage.read('pairing')});
    this.copy.state.subscribe(() => this.#session && this.run());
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
    const former = await this.unpairing();
    const conversation = await this.#connectTo({via, deviceId});
    try {
      const {serial, fw, features, key} = await conversation.ask(
        {op: 'pair', code, owner: this.seniorId},
        ({ev}) => ev === 'paired',
      );
      await this.abandon();
      await this.copy.write('pairBox', {
        serial,
        firmware: fw,
        basic: !features.includes('full'),
        counts: features.includes('counts'),
        keepsLimits: features.includes('limits'),
      });

      await this.secrets.save(this.secretName, key);
      const pairing = {serial, deviceId, via, needsCode: false};
      await this.storage.save('pairing', pairing);
      this.#begin(conversation, {...pairing, key});
      this.state.update({pairing, problem: null});
    } catch (error) {
      await conversation.close();
      throw error;
    }
    // After a drop, the link may wait for the box for hours.
    const run = this.retryNow();
    await (this.links[via].waitsForBox
      ? Promise.race([run, this.#whenClosed(conversation)])
      : run);
    if (former) await this.copy.write('unpairPhone', former);
  }

  /** The fields of a write that says that this phone's key is given up; null if it has none. */
  async unpairing() {
    const {serial} = this.#pairing ?? {};
    const key = serial && (await this.secrets.read(this.secretName));
    return key ? {serial, phoneId: phoneIdOf(key)} : null;
  }

  /** Drops this phone's pairing, and leaves the box as it is. */
  async abandon() {
    if (!this.#pairing) return;
    this.state.update({pairing: null, problem: null});
    this.#connecting?.abort();
    await this.#session?.conversation.close();
    await this.storage.remove(['pairing']);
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
    if (!this.#session) {
      if (this.now() < this.#retryAt) return;
      const key = await this.secrets.read(this.secretName);
      if (!key) throw new BoxError('needsCode');
      this.#connecting = new AbortController();
      const options = {signal: this.#connecting.signal, isPatient: true};
      const conversation = await this.#connectTo(pairing, options);
      this.#connecting = null;
      this.#begin(conversation, {...pairing, key});
    }
    const session = this.#session;
    if (this.#isRetired) return this.#sayFarewell(session);
    await session.work();
    this.#failures = 0;
    this.state.update({
      isConnected: session.conversation.isOpen,
      problem: null,
    });
  }

  #whenClosed(conversation) {
    return new Promise(resolve => {
      const {isOpen, onClose} = conversation;
      if (!isOpen) resolve();
      conversation.onClose = () => resolve(onClose());
    });
  }

  #connectTo({via, deviceId}, options) {
    const {links, replyWithin} = this;
    return Conversation.open(links[via], deviceId, {replyWithin, ...options});
  }

  #begin(conversation, pairing) {
    const {copy, now} = this;
    const Session = copy.household.box?.basic ? BasicSession : FullSession;
    const onNews = () => this.run();
    this.#session = new Session({conversation, pairing, copy, now, onNews});
    conversation.onClose = () => {
      this.#session = null;
      this.state.update({isConnected: false});
      // At once, since a sleeping phone runs no timer.
      this.run();
    };
  }

  async #sayFarewell(session) {
    session.conversation.onNews = () => {};
    await session.hello();
    for (const message of FAREWELL) await session.conversation.send(message);
    await this.abandon();
  }

  /**
   * Only a pending connection wakes a sleeping phone, so after a fault of the
   * radio one is made at once. Attempts that fail in no time must not spin.
   */
  #reconnectsAtOnce({code}, {via}) {
    const isInstant = this.now() - this.#failedAt < SECOND;
    this.#failedAt = this.now();
    this.#instantFailures = isInstant ? this.#instantFailures + 1 : 0;
    return (
      this.links[via].waitsForBox &&
      RADIO_FAULTS.includes(code) &&
      this.#instantFailures < MOST_INSTANT_FAILURES
    );
  }

  async #fail(error, pairing) {
    if (pairing !== this.#pairing) return;
    if (!(error instanceof BoxError)) this.log(`Pill box: ${error.stack}`);
    // The first retry is at once; after that the pause doubles.
    const pause = SECOND * (2 ** this.#failures++ - 1);
    this.#retryAt = this.now() + Math.min(pause, LONGEST_BACK_OFF);
    if (this.#reconnectsAtOnce(error, pairing)) this.retryNow();
    await this.#session?.conversation.close();
    this.state.update({
      problem: error instanceof BoxError ? error.code : 'failed',
    });
    // A box loses its bonds, like its keys, only by a factory reset.
    const isBondLost = error.code === 'staleBond';
    if (error.code !== 'needsCode' && !isBondLost) return;
    const wasReset = isBondLost || error.values.isDenied;
    const phone = wasReset && (await this.unpairing());
    if (phone) await this.copy.write('noteFactoryReset', phone).catch(this.log);
    this.state.update({pairing: {...pairing, needsCode: true}});
    await this.storage.save('pairing', this.#pairing).catch(this.log);
  }
}
