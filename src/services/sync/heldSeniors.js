import {SENIOR} from '../../../domain/notices.js';
import {BoxAgent} from '../box/boxAgent.js';
import {DAMAGED, openStorage} from '../storage.js';
import {LocalCopy} from './localCopy.js';
import {warningOf} from './warnings.js';

const has = (list, id) => list.some(item => item.id === id);

/** The seniors that this phone holds, each as {id, storage, copy, box}, from joining until access ends. */
export class HeldSeniors {
  /** Also those to whom access seems to have run out, until the server confirms it. */
  all = [];
  #shown = [];

  /** `onShown` gets each new list of seniors to show, and `onStored` a copy with a new write. */
  constructor(parts, {account, onShown, onStored}) {
    Object.assign(this, {parts, account, onShown, onStored});
  }

  get versions() {
    return this.all.map(({id, copy}) => ({id, version: copy.version}));
  }

  async open() {
    const {seniorIds} = this.account.state.get();
    this.all = await Promise.all(
      seniorIds.map(id => this.#openSenior(id, {isExpected: true})),
    );
  }

  /** A caretaker's access ends by the clock, with or without a connection. */
  forgetLapsed() {
    const userId = this.account.user?.id;
    const now = this.parts.now();
    const ending = this.all
      .filter(({copy}) => now > copy.household.members[userId]?.accessEndsAt)
      .flatMap(one => [this.#tellOfEnd(one), one.copy.forget()]);
    this.#show();
    return Promise.all(ending);
  }

  /**
   * A circle may be missing only because a restore lost it, or this user's place
   * in it. Resolves to whether the server had lost anything of such circles.
   */
  async putBackMissing(circles, known) {
    const wasLost = ({copy}) =>
      copy.putBack().catch(error => {
        if (error.code !== 'notFound') throw error;
      });
    const missing = this.#missing(circles, known);
    return (await Promise.all(missing.map(wasLost))).includes(true);
  }

  async follow(circles, known) {
    const gone = this.#missing(circles, known);
    const added = await Promise.all(
      circles
        .filter(({id}) => !has(this.all, id))
        .map(({id}) => this.#openSenior(id, {isExpected: false})),
    );
    if (gone.length + added.length === 0) return;
    if (added.length > 0) await this.account.save({leftCircleOf: null});
    for (const one of gone)
      if (!one.copy.isForgotten) await this.#tellOfEnd(one);
    this.all = [...this.all, ...added];
    await this.remove(gone);
  }

  /** Syncs each copy that has something to send, to fetch or to store. */
  catchUp(circles) {
    const isBehind = ({id, copy}) =>
      copy.hasQueue ||
      copy.state.get().isFull ||
      circles.some(one => one.id === id && one.version !== copy.version);
    return Promise.all(this.all.filter(isBehind).map(one => this.#sync(one)));
  }

  async remove(gone) {
    for (const {box, storage} of gone) {
      await box.abandon();
      await storage.clear();
    }
    this.all = this.all.filter(one => !gone.includes(one));
    this.#show();
    await this.account.save({seniorIds: this.all.map(({id}) => id)});
  }

  /** Only a circle `known` before the question can be missing from its answer. */
  #missing(circles, known) {
    return this.all.filter(({id}) => has(known, id) && !has(circles, id));
  }

  async #sync({id, copy}) {
    const {isForgotten} = copy;
    await copy.sync();
    if (!isForgotten) return;
    // Access had not run out after all.
    this.#show();
    await this.account.save({leftCircleOf: null});
    await this.account.dismissWarning(`unsent/${id}`);
  }

  #show() {
    const shown = this.all.filter(({copy}) => !copy.isForgotten);
    const isSame =
      shown.length === this.#shown.length &&
      shown.every(one => this.#shown.includes(one));
    if (!isSame) this.onShown((this.#shown = shown));
  }

  /** Says that access has ended, and what was never sent. */
  #tellOfEnd({id, copy: {household, unsent: lines}}) {
    const {account} = this;
    const {name, ownerUserId} = household.profile ?? {};
    // The profile that a senior made goes when they join the one that family made.
    const wasOwn =
      ownerUserId === account.user.id &&
      SENIOR(household.members[ownerUserId] ?? {});
    return Promise.all([
      !wasOwn && account.save({leftCircleOf: name ?? null}),
      lines.length > 0 &&
        account.warn(warningOf(`unsent/${id}`, 'unsent', {name, lines})),
    ]);
  }

  async #openSenior(id, options) {
    const {account, parts} = this;
    const {asyncStorage, clock, newId} = parts;
    const storage = openStorage(asyncStorage, `senior/${id}`);
    const warn = (kind, values) => {
      const name = copy.household.profile?.name;
      return account.warn(warningOf(newId(), kind, {name, ...values}));
    };
    const copy = new LocalCopy({
      userId: account.user.id,
      storage,
      clock,
      newId,
      warn,
      call: (method, request) => account.call(method, id, request),
      onStored: () => this.onStored(copy),
    });
    await copy.open(options);
    if ((await storage.read('pairing', DAMAGED)) === DAMAGED) {
      await warn('damagedPairing');
      await storage.remove(['pairing']);
    }
    const box = new BoxAgent({...parts, seniorId: id, copy, storage});
    await box.open();
    return {id, storage, copy, box};
  }
}
