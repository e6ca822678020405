import {
  dueAt,
  emptyCompartment,
  hasPlan,
  isCalling,
  isReleased,
} from './compartment.js';

export const NUMBERS = [1, 2, 3, 4, 5, 6, 7];

const LOG_SIZE = 500;
const FLAT_BATTERY = 5;

/**
 * The stand-in box as a thing on a table: clock, battery, lids, locks, light
 * and sound. All that it knows is in `data`, which is plain JSON.
 */
export class Hardware {
  /** Told of each event that the box would announce to a phone. */
  onEvent = () => {};

  constructor({now, random, isBasic = false, data}) {
    Object.assign(this, {now, random, data});
    if (data) return;
    const serial = `PB-${this.digits(5)}`;
    this.data = {serial, isBasic, battery: 90, openLids: []};
    this.factoryReset();
  }

  digits(length, base = 10) {
    const digit = () => Math.floor(this.random() * base).toString(base);
    return Array.from({length}, digit).join('');
  }

  get time() {
    return Math.floor((this.now() + this.data.clockError) / 1000);
  }

  compartment(c) {
    return this.data.compartments[c - 1];
  }

  dueNow(c) {
    const {isClockSet, offset} = this.data;
    return isClockSet
      ? dueAt(this.compartment(c), this.time, offset)
      : undefined;
  }

  isRefilling(c) {
    return this.time < this.compartment(c).refillUntil;
  }

  isLocked(c) {
    const {isBasic, isClockSet, battery} = this.data;
    const compartment = this.compartment(c);
    if (!compartment.locked || !isClockSet || battery <= FLAT_BATTERY) {
      return false;
    }
    return (
      isBasic ||
      (hasPlan(compartment, this.time) &&
        !this.isRefilling(c) &&
        !isReleased(compartment, this.dueNow(c)))
    );
  }

  isRingingForDose(c) {
    return isCalling(this.compartment(c), this.dueNow(c), this.time);
  }

  isRinging(c) {
    return (
      this.time < this.compartment(c).alertUntil || this.isRingingForDose(c)
    );
  }

  isLit(c) {
    return this.isRinging(c) || this.isRefilling(c);
  }

  isOpen(c) {
    return this.data.openLids.includes(c);
  }

  /** Returns whether the lid moved. The manual release is `force`. */
  openLid(c, {force = false} = {}) {
    if (this.isOpen(c) || (this.isLocked(c) && !force)) return false;
    const {data, time: t} = this;
    const compartment = this.compartment(c);
    const refill = this.isRefilling(c) || undefined;
    const due = refill ? undefined : this.dueNow(c);
    if (due) compartment.marks[due] = {...compartment.marks[due], opened: t};
    compartment.alertUntil = 0;
    data.openLids.push(c);
    if (!data.isBasic) {
      const unsure = !data.isClockSet || undefined;
      data.log.push({seq: ++data.seq, c, t, due, refill, unsure});
    }
    if (data.log.length > LOG_SIZE) {
      data.log.shift();
      data.memory = this.digits(8, 16);
    }
    this.onEvent({ev: 'opened', c, t});
    return true;
  }

  /** The sensor notices pills going in (positive) or out (negative). */
  movePills(c, pills) {
    const compartment = this.compartment(c);
    compartment.count = Math.max(0, compartment.count + pills);
  }

  closeLid(c) {
    this.data.openLids = this.data.openLids.filter(open => open !== c);
    this.onEvent(this.status);
  }

  get status() {
    const counts = this.data.compartments.map(({count}) => count);
    return {ev: 'status', batt: this.data.battery, counts};
  }

  setBattery(percent) {
    this.data.battery = percent;
    this.onEvent(this.status);
  }

  /** The worst that the contract allows: only the pairing survives. */
  losePower() {
    Object.assign(this.data, {
      memory: this.digits(8, 16),
      clockError: -this.now(),
      isClockSet: false,
      offset: 0,
      seq: 0,
      log: [],
      slots: {},
      compartments: NUMBERS.map(emptyCompartment),
    });
    this.onEvent({ev: 'restart'});
  }

  becomeModel({isBasic}) {
    this.data.isBasic = isBasic;
    this.factoryReset();
  }

  factoryReset() {
    const code = this.digits(6);
    Object.assign(this.data, {
      code,
      owner: null,
      keys: [],
      guesses: 0,
      waitUntil: 0,
    });
    this.losePower();
  }
}
