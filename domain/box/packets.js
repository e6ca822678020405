import {boxMessage} from './messages.js';

export const LONGEST_MESSAGE = 8192;

// A packet that starts with "{" is a whole message. Any other starts with one
// header byte: 0x80, plus 0x40 on the first part, 0x20 on the last, plus the
// part's number modulo 32.
const PART = 0x80;
const FIRST = 0x40;
const LAST = 0x20;
const NUMBER = 0x1f;

const bytesOf = text => Uint8Array.from(text, char => char.charCodeAt(0));

export function toPackets(message, packetSize) {
  const text = JSON.stringify(message);
  if (text.length <= packetSize) return [bytesOf(text)];
  const room = packetSize - 1;
  const count = Math.ceil(text.length / room);
  return Array.from({length: count}, (_, index) => {
    const ends = (index === 0 ? FIRST : 0) | (index === count - 1 ? LAST : 0);
    const header = String.fromCharCode(PART | ends | (index & NUMBER));
    return bytesOf(header + text.slice(index * room, (index + 1) * room));
  });
}

/** Puts packets together. Whatever it drops, the next good message is read. */
export class MessageReader {
  #text = null;
  #expected = 0;

  constructor({onMessage, onDropped}) {
    this.onMessage = onMessage;
    this.onDropped = onDropped;
  }

  get buffered() {
    return this.#text?.length ?? 0;
  }

  read(packet) {
    if (packet.length > LONGEST_MESSAGE) return this.#drop('oversized');
    const text = String.fromCharCode.apply(null, packet);
    const [header] = packet;
    const starts = !(header & PART) || header & FIRST;
    if (starts && this.#text !== null) this.#drop('unfinished');
    if (!(header & PART)) return this.#finish(text);
    if (starts) [this.#text, this.#expected] = ['', 0];
    if (this.#text === null || (header & NUMBER) !== this.#expected) {
      return this.#drop('outOfOrder');
    }
    this.#text += text.slice(1);
    this.#expected = (this.#expected + 1) & NUMBER;
    if (this.#text.length > LONGEST_MESSAGE) return this.#drop('oversized');
    if (header & LAST) this.#finish(this.#text);
  }

  #drop(reason) {
    this.#text = null;
    this.onDropped(reason);
  }

  #finish(text) {
    this.#text = null;
    let json;
    try {
      json = JSON.parse(text);
    } catch {
      return this.#drop('garbled');
    }
    const {data} = boxMessage.safeParse(json);
    if (data) this.onMessage(data);
    else this.#drop('unknown');
  }
}
