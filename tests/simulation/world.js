import {EMPTY_HOUSEHOLD, withChanges} from '../../domain/household.js';
import {Refusal} from '../../domain/refusal.js';
import {FORMAT} from '../../domain/writes.js';
import {BoxError} from '../../src/services/box/boxLink.js';
import {Hardware} from '../../src/services/practiceBox/hardware.js';
import {createDice} from '../support/dice.js';
import {Handset} from '../support/handset.js';
import {judgeBox} from './judge/box.js';
import {SECOND, daysFrom} from './judge/calendar.js';
import {Judge} from './judge/judge.js';
import {NoisyRoom} from './noisyRoom.js';

const MODELS = {basic: 2, first: 2, full: 2, counts: 4};
const NAMES = ['rose', 'visitor', 'tom'];

// All but the last have a clock change on the second night. The last has the weekly renewal of plans.
const PLACES = [
  ['Europe/Berlin', '2027-03-26'],
  ['Europe/London', '2027-10-29'],
  ['America/New_York', '2027-03-12'],
  ['America/Los_Angeles', '2027-11-05'],
  ['Australia/Sydney', '2027-04-02'],
  ['Asia/Kolkata', '2027-06-01'],
];

/** One household's box, phones and server, with the judge looking on. */
export class World {
  agenda = [];
  tally = {};
  /** The medicine whose pills lie in each lid, and how many there are of each. */
  lids = {};
  pills = {};
  /** The server's records, as read by a phone that is never off. */
  served = {household: EMPTY_HOUSEHOLD, version: 0};

  /** What the last undisturbed exchange left, so that it is not repeated for nothing. */
  #settled = null;

  now = () => this.clock.now();
  count = (name, by = 1) =>
    void (this.tally[name] = (this.tally[name] ?? 0) + by);

  constructor(seed, {clock, api}, trace) {
    const dice = createDice(seed);
    const [zone, firstDate] = dice.pick(PLACES);
    const days = daysFrom(firstDate, zone);
    const model = dice.weighted(MODELS);
    Object.assign(this, {seed, dice, zone, days, model, clock, api, trace});
    clock.set(days[0].at('05:00'));
    const {now} = this;
    this.box = new Hardware({now, random: dice.random, model});
    this.judge = new Judge({
      box: this.box,
      model,
      days,
      names: NAMES,
      now,
      pills: this.pills,
    });
    this.handsets = NAMES.map(name => this.#createHandset(name));
    [this.rose, this.visitor, this.tom] = this.handsets;
    // A basic box cannot tell one phone what another has set, so it gets just one.
    this.paired = model === 'basic' ? [this.rose] : [this.rose, this.visitor];
  }

  #createHandset(name) {
    const {box, dice, judge, api, now} = this;
    const room = new NoisyRoom(box, {
      dice,
      tally: this.count,
      packetSize: dice.chance(0.1) ? 20 : 182,
      onObeyed: command => {
        this.trace?.(name, 'sets', command);
        judge.seeCommand(handset, command);
      },
    });
    room.state.update({isNear: false});
    const sync = async (token, seniorId, request) => {
      await this.lookAtServer();
      const reply = await api.sync(token, seniorId, request);
      this.trace?.(name, 'syncs', request.writes.length);
      judge.hearsay.seeExchange(name, request.writes, reply.results);
      judge.seeBatch(name, request);
      if (request.writes.length > 0)
        await this.lookAtServer({hasChanged: true});
      return reply;
    };
    const handset = new Handset({name, server: {...api, sync}, now, room});
    const {setItem} = handset.storage;
    handset.storage.setItem = async (key, json) => {
      if (key.includes('/write/'))
        this.trace?.(name, 'stores', JSON.parse(json).write);
      judge.hearsay.seeStored(name, key, json);
      return setItem(key, json);
    };
    return handset;
  }

  storyOf(handset) {
    return this.judge.hearsay.storyOf(handset);
  }

  plan(at, act, {isLook = false} = {}) {
    const later = this.agenda.findIndex(item => item.at > at);
    this.agenda.splice(later < 0 ? this.agenda.length : later, 0, {
      at,
      act,
      isLook,
    });
  }

  /** The paired phone that is in the box's range, if there is one. */
  get near() {
    return this.paired.find(({room}) => room.isReachable);
  }

  /** A box takes one connection, so at most one phone is near it. */
  bringNear(near) {
    this.trace?.('near', near?.name);
    this.#settled = null;
    for (const handset of this.paired) {
      if (handset !== near) handset.room.state.update({isNear: false});
    }
    near?.room.state.update({isNear: true});
  }

  async lookAtServer({hasChanged = false} = {}) {
    const {watcher, served, judge} = this;
    if (!watcher || (!hasChanged && served.at === this.now())) return;
    const request = {format: FORMAT, knownVersion: served.version, writes: []};
    const {version, changes} = await this.api.sync(
      watcher.token,
      watcher.seniorId,
      request,
    );
    const household = withChanges(
      served.household,
      JSON.parse(JSON.stringify(changes)),
    );
    const news = changes.filter(
      ({kind, id}) => kind !== 'notices' || !served.household.notices[id],
    );
    this.served = {household, version, at: this.now()};
    for (const {kind, data} of news)
      if (kind === 'notices') this.trace?.('notice', data);
    judge.hearsay.passTime();
    judge.seeServer(household, news, watcher.familyIds);
  }

  /** Lets a phone in range have its exchange with the box. */
  async meetBox(handset) {
    if (handset !== this.near) return;
    const {room, secrets} = handset;
    const situation = () => [
      this.now(),
      handset.household,
      room.troubles,
      this.box.data.memory,
    ];
    if (
      handset.app &&
      this.#settled?.every((part, index) => part === situation()[index])
    )
      return true;
    const hasKey = () =>
      this.box.data.keys.some(key =>
        [...secrets.values.values()].includes(key),
      );
    const before = room.troubles;
    await handset.syncBox();
    // A person who is asked for the box's code types it in.
    const {pairing} = handset.senior?.box.state.get() ?? {};
    if (handset.app && (!pairing || pairing.needsCode)) {
      await handset.pair().catch(error => {
        if (!(error instanceof BoxError)) throw error;
      });
    }
    const isSetUp =
      hasKey() && handset.senior?.box.state.get().pairing?.needsCode === false;
    const wasDisturbed = !isSetUp || room.troubles > before;
    this.judge.seeContact(handset, wasDisturbed);
    this.#settled = wasDisturbed ? null : situation();
    return !wasDisturbed;
  }

  async meetServer(handset) {
    const hasWorked = await handset.use(app =>
      app.refresh().then(
        () => true,
        error => {
          if (!/was lost/.test(error.message)) throw error;
        },
      ),
    );
    if (hasWorked) {
      await this.lookAtServer();
      this.judge.hearsay.adopt(handset);
      this.judge.health.seeSent(handset);
      this.judge.health.requireAllTold();
    }
    await this.meetBox(handset);
  }

  /** What the phones do by themselves. */
  async letPhonesWork({isCalm = false} = {}) {
    const {dice} = this;
    for (const handset of this.handsets) {
      if (!handset.app && (isCalm || dice.chance(0.5))) await handset.start();
      await this.meetBox(handset);
      if (isCalm || dice.chance(this.syncOdds)) await this.meetServer(handset);
    }
    judgeBox(this.judge);
  }

  /** A few seconds pass, within something that a person is doing. */
  async beat(seconds = 5) {
    this.clock.advance(seconds * SECOND);
    await this.letPhonesWork();
  }

  /** A person opens the app and makes a write. Resolves to its fact, if it was stored. */
  async write(handset, type, fields, meaning) {
    if (!handset.app) await handset.start();
    const expected = this.judge.hearsay.expect(handset, type, meaning);
    await handset
      .use(() => handset.senior.copy.write(type, fields))
      .catch(error => {
        if (!(error instanceof Refusal)) throw error;
        this.trace?.(handset.name, 'is refused', type, error.code);
        expected.refusal = error.code;
      });
    expected.type = null;
    await this.meetBox(handset);
    if (expected.refusal && !['tooEarlyToUnlock'].includes(expected.refusal))
      this.judge.fail(
        `${handset.name} was refused ${type}: ${expected.refusal}`,
      );
    return expected.fact;
  }
}
