import {MINUTE} from './calendar.js';
import {EMPTY_STORY, hasHeard, stockOf} from './story.js';
import {isStale, tell} from './telling.js';

// Refusals that two people acting apart can fairly cause.
const FAIR_REFUSALS = {
  lock: 'tooEarlyToUnlock',
  edit: 'staleEdit',
  snooze: 'notFound',
  release: 'notFound',
  undo: 'notFound',
};

/** Who has heard which fact, from watching each phone's storage and its calls. */
export class Hearsay {
  facts = [];
  /** Each physical opening, by its lid and the box's time. */
  openings = new Map();
  /** The server's story. */
  server = EMPTY_STORY;
  /** Facts that the server refused. */
  refused = 0n;
  repeats = 0;
  /** Medicines that really were short of the ledger at a count that reached the server. */
  foundShort = new Set();
  #counts = new Map();
  #phones = new Map();
  #byWrite = new Map();
  #arrived = new Set();

  constructor({now, fail, pills}) {
    Object.assign(this, {now, fail, pills});
  }

  newFact(fields) {
    const {length} = this.facts;
    const fact = {id: `f${length}`, at: this.now(), ...fields};
    fact.bit = 1n << BigInt(length);
    this.facts.push(fact);
    return fact;
  }

  noteOpening(fields) {
    const {lid, boxAt, medicineId} = fields;
    const opening = {
      id: `${lid}-${boxAt / 1000}-${this.facts.length}`,
      ...fields,
    };
    const fact = () =>
      this.newFact({type: 'lift', lids: [lid], medicineId, opening});
    // A box that counts tells of an opening twice: as the lid lifts, and as it closes.
    const noted = {
      ...opening,
      happenedAt: this.now(),
      lift: fact(),
      whole: fact(),
    };
    this.openings.set(`${lid}-${boxAt / 1000}`, noted);
    return noted;
  }

  #phone(name) {
    if (!this.#phones.has(name))
      this.#phones.set(name, {story: EMPTY_STORY, queue: []});
    return this.#phones.get(name);
  }

  storyOf({name}) {
    return this.#phone(name).story;
  }

  /** The next write of this type that the phone stores is this fact. */
  expect({name}, type, fields) {
    const expected = {type, fields};
    return (this.#phone(name).expected = expected);
  }

  #itemsIn(phone, write) {
    const {expected} = phone;
    if (expected?.type === write.type && !expected.fact) {
      expected.fact = this.newFact(expected.fields);
      return [{fact: expected.fact}];
    }
    return (write.events ?? [])
      .filter(({ev}) => ev === 'opened')
      .sort((a, b) => a.t - b.t)
      .flatMap(event => {
        const opening = this.openings.get(`${event.c}-${event.t}`);
        if (!opening) this.fail(`lid ${event.c} never opened at ${event.t}`);
        const fact = event.open ? opening?.lift : opening?.whole;
        return fact ? {fact, event: {...event, heardAt: write.at}} : [];
      });
  }

  /** A phone has put something in its storage. */
  seeStored(name, key, json) {
    const phone = this.#phone(name);
    if (key.endsWith('/copy')) this.adopt({name}, phone.reply);
    if (!key.includes('/write/')) return;
    const {write} = JSON.parse(json);
    const items = this.#itemsIn(phone, write);
    this.#byWrite.set(write.id, items);
    if (write.events?.some(({ev}) => ev === 'status'))
      this.#counts.set(write.id, {
        pills: {...this.pills},
        factsBefore: this.facts.length,
      });
    for (const item of items) {
      phone.queue.push({...item, writeId: write.id});
      phone.story = tell(phone.story, item, write.at);
    }
  }

  /** A phone has taken the server's story, with its unsent facts on top. */
  adopt({name}, {story = this.server, writes = []} = {}) {
    const phone = this.#phone(name);
    phone.queue = phone.queue.filter(
      ({writeId}) => !writes.some(({id}) => id === writeId),
    );
    phone.story = phone.queue.reduce(
      (next, item) => tell(next, item, item.fact.at),
      story,
    );
  }

  #arrive(item, refusal) {
    const {fact} = item;
    const code = refusal?.code;
    if (code && code !== FAIR_REFUSALS[fact.type])
      this.fail(`the server refused ${fact.type} as ${code}`);
    if (fact.type === 'edit' && isStale(this.server, fact) !== Boolean(code))
      this.fail(`an edit of ${fact.medicineId} was wrongly ${code ?? 'taken'}`);
    if (hasHeard(this.server, fact)) this.repeats += 1;
    if (
      fact.type === 'undo' &&
      code &&
      this.server.medicines[fact.medicineId].records[fact.key]?.by === fact.by
    )
      this.fail('the server refused an undo');
    if (code) this.refused |= fact.bit;
    else this.server = tell(this.server, item, this.now());
  }

  /** A shortfall proves nothing while an opening or an outing that explains it is on its way. */
  #compare({pills, factsBefore}) {
    const {server} = this;
    const explains = id => fact =>
      !hasHeard(server, fact) &&
      (fact.items?.some(({medicineId}) => medicineId === id) ||
        (fact.medicineId === id && this.#isAwaited(fact)));
    for (const medicine of Object.values(server.medicines)) {
      const {id, name} = medicine;
      if (
        this.foundShort.has(name) ||
        !(id in pills && stockOf(medicine) > pills[id])
      )
        continue;
      if (!this.facts.slice(0, factsBefore).some(explains(id)))
        this.foundShort.add(name);
    }
  }

  #isAwaited({opening, bit}) {
    const noted =
      opening && this.openings.get(`${opening.lid}-${opening.boxAt / 1000}`);
    return noted?.whole.bit === bit && !noted.wasLost;
  }

  /** The server has taken a phone's writes. */
  seeExchange(name, writes, results) {
    writes.forEach(({id}, index) => {
      if (this.#arrived.has(id)) return;
      this.#arrived.add(id);
      for (const item of this.#byWrite.get(id) ?? [])
        this.#arrive(item, results[index].refusal);
      if (this.#counts.has(id)) this.#compare(this.#counts.get(id));
    });
    this.passTime();
    this.#phone(name).reply = {story: this.server, writes};
  }

  passTime() {
    for (const {id, isOpen, at} of Object.values(this.server.openings)) {
      if (!isOpen || this.now() < at + 10 * MINUTE) continue;
      const fact = {type: 'giveUp', openingId: id, bit: 0n};
      this.server = tell(this.server, {fact}, this.now());
    }
  }

  /** The facts that one story has and another lacks. */
  missing(from, story) {
    const bits = from.heard & ~story.heard;
    return bits === 0n ? [] : this.facts.filter(({bit}) => bits & bit);
  }
}
