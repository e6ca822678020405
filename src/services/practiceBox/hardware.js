import {
  countTowards,
  dueAt,
  emptyCompartment,
  hasPlan,
  isCalling,
  isReleased,
  isUnfinished,
  isWithinLimits,
  spend,
} from './compartment.js';

export const NUMBERS = [1, 2, 3, 4, 5, 6, 7];

/** What each model has beyond the basic messages. "first" is the first protocol's full box. */
export const MODELS = {
  basic: {isBasic: true, extras: []},
  first: {isBasic: false, extras: []},
  full: {isBasic: false, extras: ['limits']},
  counts: {isBasic: false, extras: ['limits', 'counts']},
};

const MOST_SECONDS_AHEAD = 3;
const LOG_SIZE = 500;
const FLAT_BATTERY = 5;

/**
 * The stand-in box as a thing on a table: clock, battery, lids, locks, light
 * and sound. All that it knows is in `data`, which is plain JSON.
 */
export class Hardware {
  /** Told of each event that the box would announce to a phone. */
  onEvent = () => {};

  #lastOpened = {};

  constructor({now, random, model = 'full', data}) {
    Object.assign(this, {now, random, data});
    if (data) return;
    const serial = `PB-${this.digits(5)}`;
    this.data = {serial, ...MODELS[model], battery: 90, openLids: []};
    this.factoryReset();
  }

  digits(length, base = 10) {
    const digit = () => Math.floor(this.random() * base).toString(base);
    return Array.from({length}, digit).join('');
  }

  get features() {
    const {isBasic, extras = []} = this.data;
    return isBasic ? [] : ['full', ...extras];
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
        !isWithinLimits(compartment, this.time) &&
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
    return (
      this.isRinging(c) ||
      this.isRefilling(c) ||
      isUnfinished(this.compartment(c), this.dueNow(c))
    );
  }

  isOpen(c) {
    return this.data.openLids.includes(c);
  }

  /** Returns whether the lid moved. The manual release is `force`. */
  openLid(c, {force = false} = {}) {
    const wasLocked = this.isLocked(c);
    if (this.isOpen(c) || (wasLocked && !force)) return false;
    const {data, features} = this;
    const t = this.#secondOfOpening(c);
    const compartment = this.compartment(c);
    const refill = this.isRefilling(c) || undefined;
    const due = refill ? undefined : this.dueNow(c);
    const spends = Boolean(due) && spend(compartment, due, t);
    if (compartment.limits && !refill && !due) {
      const recent = (compartment.ownDoses ?? []).slice(-LOG_SIZE);
      compartment.ownDoses = [...recent, [t, compartment.limits.each]];
    }
    compartment.alertUntil = 0;
    data.openLids.push(c);
    const unsure = !data.isClockSet || undefined;
    const forced = (wasLocked && features.includes('limits')) || undefined;
    const opening = {c, t, due, refill, unsure, forced};
    if (features.includes('counts')) {
      compartment.lifted = {opening, spends, out: 0};
      this.#store({...opening, open: true});
    } else if (!data.isBasic) {
      this.#store(opening);
    }
    this.onEvent({ev: 'opened', c, t});
    return true;
  }

  /** A lid and a second name an opening, so no two may share both. */
  #secondOfOpening(c) {
    const last = this.#lastOpened[c];
    const isTaken = last >= this.time && last - this.time < MOST_SECONDS_AHEAD;
    return (this.#lastOpened[c] = isTaken ? last + 1 : this.time);
  }

  #store(opening) {
    const {data} = this;
    data.log.push({seq: ++data.seq, ...opening});
    if (data.log.length > LOG_SIZE) {
      data.log.shift();
      data.memory = this.digits(8, 16);
    }
  }

  /** The sensor notices pills going in (positive) or out (negative). */
  movePills(c, pills) {
    const compartment = this.compartment(c);
    compartment.count = Math.max(0, compartment.count + pills);
    if (compartment.lifted) compartment.lifted.out -= pills;
  }

  closeLid(c) {
    this.data.openLids = this.data.openLids.filter(open => open !== c);
    if (this.compartment(c).lifted) this.#count(c);
    this.onEvent(this.status);
  }

  /** The opening is stored again, with what came out. */
  #count(c) {
    const {data} = this;
    const compartment = this.compartment(c);
    const {opening, spends, out} = compartment.lifted;
    compartment.lifted = undefined;
    if (spends) countTowards(compartment, opening.due, out);
    if (
      compartment.limits?.pieces &&
      compartment.ownDoses?.at(-1)?.[0] === opening.t
    ) {
      compartment.ownDoses.pop();
      if (out > 0) compartment.ownDoses.push([opening.t, out]);
    }
    const first = data.log.find(
      one => one.open && one.c === c && one.t === opening.t,
    );
    data.log = data.log.filter(one => one !== first);
    this.#store({...opening, unsure: first?.unsure ?? opening.unsure, out});
    this.onEvent({ev: 'counted'});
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
      acks: {},
      compartments: NUMBERS.map(emptyCompartment),
    });
    this.onEvent({ev: 'restart'});
  }

  becomeModel(model) {
    Object.assign(this.data, MODELS[model]);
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
