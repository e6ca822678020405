import {BASIC_COMMANDS, FULL_COMMANDS} from './commands.js';
import {emptyCompartment, isOver} from './compartment.js';
import {createJoiner, split} from './framing.js';
import {NUMBERS} from './hardware.js';

const FREE_GUESSES = 3;
const LOG_PAGE = 10;
const TRUSTED_DRIFT = 300;

/** The stand-in's firmware for one connection. It works from bytes alone. */
export class Firmware {
  #join = createJoiner();
  #phone = 0;
  #revs = {};

  constructor(box, {packetSize, notify, hangUp, onObeyed}) {
    Object.assign(this, {box, packetSize, notify, onObeyed});
    box.onEvent = event => {
      if (event.ev === 'restart') return hangUp();
      if (!this.#phone) return;
      if (event.ev === 'opened' || event.ev === 'counted') this.#sendLog();
      if (event.ev === 'counted') return;
      this.#send(event);
    };
  }

  disconnect() {
    this.box.onEvent = () => {};
  }

  receive(packet) {
    const message = this.#join(packet);
    const {op} = message ?? {};
    if (op === 'pair') this.#pair(message);
    else if (op === 'hello') this.#hello(message);
    else if (op && !this.#phone) this.#send({ev: 'denied', why: 'key'});
    else if (op) this.#obey(message);
  }

  #send(message) {
    split(message, this.packetSize).forEach(packet => this.notify(packet));
  }

  #pair({code, owner}) {
    const {box} = this;
    const {data} = box;
    const wait = Math.ceil((data.waitUntil - box.now()) / 1000);
    if (wait > 0) return this.#send({ev: 'denied', why: 'wait', wait});
    if (code !== data.code) {
      const excess = ++data.guesses - FREE_GUESSES;
      if (excess >= 0)
        data.waitUntil = box.now() + Math.min(30 * 2 ** excess, 3600) * 1000;
      return this.#send({ev: 'denied', why: 'code'});
    }
    if (data.owner !== owner) {
      const compartments = NUMBERS.map(emptyCompartment);
      Object.assign(data, {
        owner,
        keys: [],
        log: [],
        slots: {},
        acks: {},
        compartments,
      });
    }
    const key = box.digits(32, 16);
    Object.assign(data, {
      keys: [...data.keys, key],
      guesses: 0,
      code: box.digits(6),
    });
    const {features} = box;
    this.#send({ev: 'paired', serial: data.serial, fw: '1.0', features, key});
  }

  #hello({key, t, off}) {
    const {box} = this;
    const {data} = box;
    this.#phone = data.keys.indexOf(key) + 1;
    if (!this.#phone) return this.#send({ev: 'denied', why: 'key'});
    if (!Number.isInteger(t) || !Number.isInteger(off)) return;
    if (Math.abs(t - box.time) > TRUSTED_DRIFT) {
      data.log.forEach(opening => (opening.unsure = true));
    }
    // Within the same second, the clock is already as right as it can be told.
    if (t !== box.time)
      data.clockError = t * 1000 - box.now() + (box.now() % 1000);
    Object.assign(data, {isClockSet: true, offset: off * 60});
    const {serial, memory} = data;
    this.#send({ev: 'welcome', serial, phone: this.#phone, memory});
    if (data.isBasic) this.#send(box.status);
  }

  #obey(message) {
    const {data} = this.box;
    const {op} = message;
    const commands = data.isBasic ? BASIC_COMMANDS : FULL_COMMANDS;
    if (Object.hasOwn(commands, op))
      return this.#command(commands[op], message);
    if (data.isBasic) return;
    if (op === 'revs') this.#revs = {...message.of};
    if (op === 'report') this.#report(message);
    if (op === 'ack' && message.memory === data.memory) {
      data.log = data.log.filter(({seq}) => !(seq <= message.seq));
      if (message.rev) data.acks = {...data.acks, [this.#phone]: message.rev};
    }
  }

  #command({slot, accepts, apply}, message) {
    const {box} = this;
    if (!NUMBERS.includes(message.c) || !accepts(message)) return;
    const name = slot(message);
    const value = apply(
      box.compartment(message.c),
      message,
      box.time,
      box.features,
    );
    box.data.slots[name] = [
      message.rev ?? this.#revs[name] ?? 0,
      this.#phone,
      value,
    ];
    delete this.#revs[name];
    this.onObeyed?.(message);
    if (box.data.isBasic && message.op === 'setCount') this.#send(box.status);
  }

  #sendLog() {
    const {log, memory} = this.box.data;
    if (log.length === 0) return;
    this.#send({ev: 'log', memory, openings: log.slice(0, LOG_PAGE)});
  }

  #report({n}) {
    const {data, time: t, status} = this.box;
    for (const name of Object.keys(data.slots)) {
      if (isOver(name.split('@')[1], t)) delete data.slots[name];
    }
    const unlocked = NUMBERS.map(c => [`lock${c}`, [0, 0, false]]);
    const slots = {...Object.fromEntries(unlocked), ...data.slots};
    this.#sendLog();
    this.#send(status);
    this.#send({
      ev: 'state',
      n,
      t,
      memory: data.memory,
      kept: data.log.length,
      acks: data.extras?.length > 0 ? data.acks : undefined,
      slots,
    });
  }
}
