import {Mutex} from 'async-mutex';
import {signatureOf} from '../../domain/authority.js';
import {PHONE_HISTORY} from '../../domain/household.js';
import {SENIOR} from '../../domain/notices.js';
import {BoxAgent} from './box/boxAgent.js';
import {DAMAGED, openStorage} from './storage.js';
import {createSignal} from './signal.js';
import {Account} from './sync/account.js';
import {LocalCopy} from './sync/localCopy.js';
import {warningOf} from './sync/warnings.js';
import {noteUndelivered} from './undelivered.js';

const LINK_AFTER = {
  signedOut: 'expired',
  updateApp: 'updateApp',
  updateServer: 'updateServer',
  storageFull: 'online',
};

const has = (list, id) => list.some(item => item.id === id);

/**
 * Everything the app does apart from drawing and running timers: the account,
 * and for each senior a local copy and a box. Its parts are passed in, so the
 * tests and the fault simulation run this same code.
 */
export class Phone {
  /** `link` is "online", "offline", or one of LINK_AFTER's reasons not to sync. */
  state = createSignal({isOpen: false, seniors: [], link: 'online'});
  /** The seniors on show, and those to whom access seems to have run out. */
  #held = [];
  #arranging = new Mutex();

  /** `parts.clock` is a TrueClock. */
  constructor(parts) {
    this.clock = parts.clock;
    this.parts = {...parts, now: parts.clock.now};
    this.account = new Account(this.parts);
  }

  get seniors() {
    return this.state.get().seniors;
  }

  async open() {
    await Promise.all([this.clock.open(), this.account.open()]);
    const {seniorIds} = this.account.state.get();
    this.#held = await Promise.all(
      seniorIds.map(id => this.#openSenior(id, {isExpected: true})),
    );
    await this.keepTime();
    this.state.update({isOpen: true});
  }

  /** What follows from the time alone, with or without a connection. */
  async keepTime() {
    const userId = this.account.user?.id;
    const lapsed = this.#held.filter(
      ({copy}) =>
        this.clock.now() > copy.household.members[userId]?.accessEndsAt,
    );
    const ending = lapsed.flatMap(one => [
      this.#tellOfEnd(one),
      one.copy.forget(),
    ]);
    this.#showSeniors();
    await Promise.all([...ending, this.clock.check()]);
  }

  /** One exchange with the server. With `signal`, it first waits for news. */
  refresh(signal) {
    return this.#noteLink(async () => {
      const {account} = this;
      const userId = account.user.id;
      await account.sendPreferences();
      const known = this.#held.map(({id, copy}) => ({
        id,
        version: copy.version,
      }));
      const news = await this.#askForNews(known, signal);
      // A circle may be missing only because a restore lost it, or this user's place in it.
      const wasLost = await this.#putBack(
        this.#held.filter(({id}) => has(known, id) && !has(news.circles, id)),
      );
      const {circles, newsVersion} = wasLost
        ? await this.#askForNews(known)
        : news;
      await this.#arranging.runExclusive(
        () => account.user?.id === userId && this.#follow(circles, known),
      );
      const isBehind = ({id, copy}) =>
        copy.hasQueue ||
        copy.state.get().isFull ||
        circles.some(
          circle => circle.id === id && circle.version !== copy.version,
        );
      await Promise.all(
        this.#held.filter(isBehind).map(one => this.#sync(one)),
      );
      await account.followNews(
        newsVersion,
        this.clock.now() - PHONE_HISTORY.notices,
      );
    });
  }

  async signIn(details) {
    const endAccount = () => this.#endAccount();
    await this.account.signIn(details, endAccount).catch(error => {
      if (error.code !== 'profileNeeded' || !this.account.user) throw error;
      return endAccount();
    });
    this.state.update({link: 'online'});
  }

  async addSenior(profile, key) {
    const {id} = await this.account.call('addSenior', profile, key);
    await this.#turnTo(id);
  }

  invite(seniorId, role) {
    return this.account.call('invite', seniorId, role);
  }

  /** `keep` is left out unless the senior had to choose between two profiles. */
  async join(code, ...keep) {
    const {seniorId} = await this.account.call(
      'acceptInvitation',
      code,
      ...keep,
    );
    await this.#turnTo(seniorId);
  }

  signOut() {
    return this.#arranging.runExclusive(async () => {
      const unpairings = await Promise.all(
        this.#held.map(async ({id: seniorId, box, copy}) => {
          const phone = await box.unpairing();
          const {newId, now} = this.parts;
          const write = {...phone, id: newId(), type: 'unpairPhone', at: now()};
          return phone
            ? {seniorId, knownVersion: copy.version, writes: [write]}
            : [];
        }),
      );
      await this.#remove(this.#held);
      await this.account.signOut(unpairings.flat());
    });
  }

  async #endAccount() {
    if (!this.account.user) return;
    const count = this.#held.flatMap(({copy}) => copy.unsent).length;
    await this.signOut();
    await this.account.warn(warningOf('accountGone', 'accountGone', {count}));
  }

  async #turnTo(chosenId) {
    await this.account.save({chosenId});
    await this.refresh();
  }

  async #noteLink(exchange) {
    try {
      await exchange();
      this.state.update({link: 'online'});
    } catch (error) {
      if (error.code === 'signedOut') await this.#checkAccount();
      if (error.name !== 'CanceledError') {
        this.state.update({link: LINK_AFTER[error.code] ?? 'offline'});
      }
      throw error;
    }
  }

  // With no answer, the phone asks again at its next try.
  async #checkAccount() {
    if (await this.account.wasDeleted().catch(() => false))
      await this.#endAccount();
  }

  /** Also learns the time, before anything that depends on it is sent. */
  async #askForNews(known, signal) {
    const {account, clock} = this;
    const {user, newsVersion} = account.state.get();
    const isBusy = this.#held.some(({copy}) => copy.hasQueue);
    const waits = signal && !isBusy && this.state.get().link === 'online';
    const unless = waits
      ? signatureOf({circles: known, newsVersion})
      : undefined;
    const askedAt = clock.phoneNow();
    const news = await account.call('me', {
      unless,
      sentAt: clock.now(),
      signal,
    });
    const shift = clock.hear(news.serverAt, askedAt);
    if (shift !== null)
      await Promise.all(this.#held.map(({copy}) => copy.mendTimes(shift)));
    await clock.check();
    if (account.user?.id !== user.id) return news;
    await noteUndelivered(account, news, clock.now());
    if (news.seal)
      await account.save({sealedUser: {user: news.user, seal: news.seal}});
    return news;
  }

  /** Resolves to whether the server had lost anything of these. */
  async #putBack(missing) {
    const wasLost = ({copy}) =>
      copy.putBack().catch(error => {
        if (error.code !== 'notFound') throw error;
      });
    return (await Promise.all(missing.map(wasLost))).includes(true);
  }

  async #sync({id, copy}) {
    const {isForgotten} = copy;
    await copy.sync();
    if (!isForgotten) return;
    // Access had not run out after all.
    this.#showSeniors();
    await this.account.save({leftCircleOf: null});
    await this.account.dismissWarning(`unsent/${id}`);
  }

  /** Only a circle known before the question can be missing from its answer. */
  async #follow(circles, known) {
    const gone = this.#held.filter(
      ({id}) => has(known, id) && !has(circles, id),
    );
    const added = await Promise.all(
      circles
        .filter(({id}) => !has(this.#held, id))
        .map(({id}) => this.#openSenior(id, {isExpected: false})),
    );
    if (gone.length + added.length === 0) return;
    if (added.length > 0) await this.account.save({leftCircleOf: null});
    for (const one of gone)
      if (!one.copy.isForgotten) await this.#tellOfEnd(one);
    this.#held = [...this.#held, ...added];
    await this.#remove(gone);
  }

  async #remove(gone) {
    for (const {box, storage} of gone) {
      await box.abandon();
      await storage.clear();
    }
    this.#held = this.#held.filter(one => !gone.includes(one));
    this.#showSeniors();
    await this.account.save({seniorIds: this.#held.map(({id}) => id)});
  }

  #showSeniors() {
    const seniors = this.#held.filter(({copy}) => !copy.isForgotten);
    const isSame =
      seniors.length === this.seniors.length &&
      seniors.every(one => this.seniors.includes(one));
    if (!isSame) this.state.update({seniors});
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
    const {asyncStorage, clock, newId, whenToSend} = this.parts;
    const {account} = this;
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
      onStored: () => whenToSend?.(() => this.#send(copy)),
    });
    await copy.open(options);
    if ((await storage.read('pairing', DAMAGED)) === DAMAGED) {
      await warn('damagedPairing');
      await storage.remove(['pairing']);
    }
    const box = new BoxAgent({...this.parts, seniorId: id, copy, storage});
    await box.open();
    return {id, storage, copy, box};
  }

  // While offline, the app's own retries take over, at their slower pace.
  #send(copy) {
    if (this.state.get().link !== 'online' || copy.isSyncing || !copy.hasQueue)
      return;
    const send = () =>
      copy.sync().catch(error => {
        if (error.code !== 'wrongClock') throw error;
        return this.refresh();
      });
    this.#noteLink(send).catch(() => {});
  }
}
