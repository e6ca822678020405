import {Mutex} from 'async-mutex';
import {signatureOf} from '../../domain/authority.js';
import {PHONE_HISTORY} from '../../domain/household.js';
import {createSignal} from './signal.js';
import {Account} from './sync/account.js';
import {HeldSeniors} from './sync/heldSeniors.js';
import {warningOf} from './sync/warnings.js';
import {noteUndelivered} from './undelivered.js';

const LINK_AFTER = {
  signedOut: 'expired',
  updateApp: 'updateApp',
  updateServer: 'updateServer',
  storageFull: 'online',
};

/**
 * Everything the app does apart from drawing and running timers: the account,
 * and for each senior a local copy and a box. Its parts are passed in, so the
 * tests and the fault simulation run this same code.
 */
export class Phone {
  /**
   * `link` is "online", "offline", or one of LINK_AFTER's reasons not to sync.
   * `isCaughtUp` from a whole exchange until a failure, or the app's next opening.
   */
  state = createSignal({
    isOpen: false,
    seniors: [],
    link: 'online',
    isCaughtUp: false,
  });
  /** When the copies last had all that the server had. */
  caughtUpAt = 0;
  #held;
  #arranging = new Mutex();

  /** `parts.clock` is a TrueClock. */
  constructor(parts) {
    this.clock = parts.clock;
    this.parts = {...parts, now: parts.clock.now};
    this.account = new Account(this.parts);
    this.#held = new HeldSeniors(this.parts, {
      account: this.account,
      onShown: seniors => this.state.update({seniors}),
      onStored: copy => parts.whenToSend?.(() => this.#send(copy)),
    });
  }

  get seniors() {
    return this.state.get().seniors;
  }

  async open() {
    await Promise.all([this.clock.open(), this.account.open()]);
    this.caughtUpAt = this.clock.heardAt;
    await this.#held.open();
    await this.keepTime();
    this.state.update({isOpen: true});
  }

  /** What follows from the time alone, with or without a connection. */
  keepTime() {
    return Promise.all([this.#held.forgetLapsed(), this.clock.check()]);
  }

  /** One exchange with the server. With `signal`, it first waits for news. */
  refresh(signal) {
    return this.#noteLink(async () => {
      const {account} = this;
      const userId = account.user.id;
      await account.sendPreferences();
      const known = this.#held.versions;
      const news = await this.#askForNews(known, signal);
      const wasLost = await this.#held.putBackMissing(news.circles, known);
      const {circles, newsVersion} = wasLost
        ? await this.#askForNews(known)
        : news;
      await this.#arranging.runExclusive(
        () => account.user?.id === userId && this.#held.follow(circles, known),
      );
      await this.#held.catchUp(circles);
      await account.followNews(
        newsVersion,
        this.clock.now() - PHONE_HISTORY.notices,
      );
      this.caughtUpAt = this.clock.heardAt;
      this.state.update({isCaughtUp: true});
    });
  }

  /** An app in the background hears nothing, so its copies may be old. */
  noteReopened() {
    this.state.update({isCaughtUp: false});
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
        this.#held.all.map(async ({id: seniorId, box, copy}) => {
          const phone = await box.unpairing();
          const {newId, now} = this.parts;
          const write = {...phone, id: newId(), type: 'unpairPhone', at: now()};
          return phone
            ? {seniorId, knownVersion: copy.version, writes: [write]}
            : [];
        }),
      );
      await this.#held.remove(this.#held.all);
      await this.account.signOut(unpairings.flat());
    });
  }

  async #endAccount() {
    if (!this.account.user) return;
    const count = this.#held.all.flatMap(({copy}) => copy.unsent).length;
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
        const link = LINK_AFTER[error.code] ?? 'offline';
        this.state.update({link, isCaughtUp: false});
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
    const {user, newsVersion, signedInAt} = account.state.get();
    const isBusy = this.#held.all.some(({copy}) => copy.hasQueue);
    const waits = signal && !isBusy && this.state.get().isCaughtUp;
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
    const toMend = shift === null ? [] : this.#held.all;
    // Together, so that no screen shows the old time while storage is written.
    await Promise.all([
      ...toMend.map(({copy}) => copy.mendTimes(shift)),
      clock.check(),
    ]);
    if (account.user?.id !== user.id) return news;
    // Nothing before the sign-in is announced, and a wrong clock may have dated it.
    if (signedInAt > news.serverAt)
      await account.save({signedInAt: news.serverAt});
    if (news.seal)
      await account.save({sealedUser: {user: news.user, seal: news.seal}});
    await noteUndelivered(account, news, clock.now());
    return news;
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
