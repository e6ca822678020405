import {Room} from '../../src/services/practiceBox/room.js';

const isWholeOrLast = ([header]) => header < 128 || header & 32;

/** Air in which links drop, confirmations vanish, and messages garble or repeat. */
export class NoisyRoom extends Room {
  /** The odds of trouble, for each message's worth of packets. */
  noise = 0;
  troubles = 0;

  constructor(box, {dice, tally, ...options}) {
    super(box, options);
    Object.assign(this, {dice, tally});
  }

  #trouble(kinds) {
    const odds = (this.noise * this.packetSize) / 182;
    if (!odds || !this.dice.chance(odds)) return null;
    const kind = this.dice.pick(kinds);
    this.troubles += 1;
    this.tally(kind);
    return kind;
  }

  connect({onPacket, onClose}) {
    let message = [];
    const hear = packet => {
      const trouble = this.#trouble([
        'link drops',
        'garbled packet',
        'repeated message',
      ]);
      if (trouble === 'link drops') return this.dropLink();
      message.push(packet);
      onPacket(
        trouble === 'garbled packet' ? Uint8Array.of(packet[0], 0) : packet,
      );
      if (!isWholeOrLast(packet)) return;
      if (trouble === 'repeated message')
        message.forEach(again => onPacket(again));
      message = [];
    };
    const air = super.connect({onPacket: hear, onClose});
    const write = packet => {
      const trouble = this.#trouble(['link drops', 'lost confirmation']);
      const isConfirmed = trouble !== 'link drops' && air.write(packet);
      if (trouble) air.close();
      return isConfirmed && !trouble;
    };
    return {write, close: air.close};
  }
}
