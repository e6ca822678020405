import {commandsFor, messagesFor} from '../../../domain/box/commands.js';
import {heldIn} from '../../../domain/box/compartments.js';
import {isOver} from '../../../domain/box/marks.js';
import {isNews} from '../../../domain/box/openings.js';
import {MINUTE, SECOND} from '../../../domain/time.js';
import {BoxError} from './boxLink.js';
import {Session} from './session.js';

// A box that still differs after this many tries is not taking its commands.
const MOST_ROUNDS = 5;

const readSlots = ({slots}) =>
  Object.fromEntries(
    Object.entries(slots).map(([slot, [rev, by, value]]) => [
      slot,
      {rev, by, value},
    ]),
  );

/** A connection to a box that can be asked what it holds. */
export class FullSession extends Session {
  #held = null;
  #boxTime = 0;
  #asked = 0;
  #hasNews = false;
  #unacknowledged = null;

  hear({ev, memory, openings}) {
    // `opened` is only a hint here: the log says more about the same opening.
    this.#hasNews = true;
    if (ev !== 'log' || openings.length === 0) return;
    const unknown = openings
      .map(({seq, ...opening}) => ({ev: 'opened', memory, ...opening}))
      .filter(event => isNews(this.copy.household, event, this.now()));
    if (unknown.length > 0) this.storeOpenings(unknown);
    this.#unacknowledged = {op: 'ack', memory, seq: openings.at(-1).seq};
  }

  async work() {
    if (this.needsHello) {
      const {memory} = await this.hello();
      // Only a listed phone can tell the others how far it has read.
      if (!this.isListed) await this.greet(memory);
    }
    if (!this.#held || this.#hasNews || this.isHeartbeatDue) await this.#look();
    for (let round = 0; round < MOST_ROUNDS; round++) {
      const commands = this.#commands();
      if (commands.length === 0) return;
      await this.#doubtLocks(commands);
      await this.copy.whenStored();
      for (const message of messagesFor(commands))
        await this.conversation.send(message);
      await this.#look();
    }
    throw new BoxError('disobeys');
  }

  #commands() {
    const commands = commandsFor(
      this.copy.household,
      this.#held,
      this.now(),
      this.number,
    );
    return commands.filter(({slot}) => !isOver(slot, this.#boxTime));
  }

  async #look() {
    const state = await this.#readLog();
    if (Math.abs(state.t * SECOND - this.now()) > MINUTE) await this.hello();
    if (state.memory !== this.box.memory || !this.isListed)
      await this.greet(state.memory);
    this.acks = state.acks;
    this.#held = readSlots(state);
    this.#boxTime = Math.min(state.t * SECOND, this.now() + MINUTE);
    const news = Object.entries(this.#held)
      .map(([slot, {by, ...seen}]) => [
        slot,
        {...seen, isOwn: by === this.number},
      ])
      .filter(([slot, {rev, value, isOwn}]) => {
        const known = heldIn(this.box.held, slot);
        return (
          known.rev !== rev ||
          known.value !== value ||
          (isOwn && !known.isVouched)
        );
      });
    if (news.length > 0) await this.confirm(Object.fromEntries(news));
    await this.checkIn();
  }

  /** The box forgets an opening only after this phone has stored it. */
  async #readLog() {
    for (let fruitless = 0; fruitless < MOST_ROUNDS;) {
      const ack = this.#unacknowledged;
      this.#unacknowledged = null;
      await this.whenOpeningsStored();
      const rev = this.box.phones[this.phoneId]?.readRev;
      if (ack) await this.conversation.send({...ack, rev});
      const n = ++this.#asked;
      const isAnswer = message => message.ev === 'state' && message.n === n;
      const state = await this.conversation.ask({op: 'report', n}, isAnswer);
      this.#hasNews = Boolean(this.#unacknowledged);
      if (state.kept === 0) return state;
      const isFurther = this.#unacknowledged?.seq > (ack?.seq ?? 0);
      fruitless = isFurther ? 0 : fruitless + 1;
    }
    throw new BoxError('disobeys');
  }

  /** From the moment it is sent until the box is asked, a lock is not known. */
  async #doubtLocks(commands) {
    const doubted = commands
      .filter(({message: {op}}) => op === 'lock' || op === 'refill')
      .map(({message: {c}}) => `lock${c}`)
      .map(slot => [slot, {rev: heldIn(this.#held, slot).rev, value: null}]);
    if (doubted.length > 0) await this.confirm(Object.fromEntries(doubted));
  }
}
