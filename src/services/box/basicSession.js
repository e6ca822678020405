import {commandsFor} from '../../../domain/box/commands.js';
import {heldIn} from '../../../domain/box/compartments.js';
import {Session} from './session.js';

/** A connection to a box that knows only pairing and the spec's six messages. */
export class BasicSession extends Session {
  #isGreeted = false;

  hear(message) {
    if (message.ev === 'opened') this.storeOpenings([message]);
    // It may have been an opening. Connecting afresh shows that as unheard.
    if (message.ev === 'unreadable') this.conversation.close();
  }

  async work() {
    if (this.needsHello) {
      const {memory} = await this.hello();
      if (!this.#isGreeted) await this.greet(memory);
      this.#isGreeted = true;
    }
    const {household} = this.copy;
    for (const command of commandsFor(household, this.box.held, this.now())) {
      await this.#deliver(command);
    }
    await this.checkIn();
  }

  // It cannot be asked what it holds. An alert is sent at most once; any other
  // command sets a state, and is sent until its write is confirmed.
  async #deliver({slot, rev, value = null, message}) {
    const done = {[slot]: {rev, value}};
    const unknown = {
      [slot]: {rev: heldIn(this.box.held, slot).rev, value: null},
    };
    const isAlert = message.op === 'alert';
    await this.confirm(isAlert ? done : unknown);
    await this.conversation.send(message);
    if (!isAlert) await this.confirm(done);
  }
}
