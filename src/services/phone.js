import {Mutex} from 'async-mutex';
import {signatureOf} from '../../domain/authority.js';
import {PHONE_HISTORY} from '../../domain/household.js';
import {SENIOR} from '../../domain/notices.js';
import {BoxAgent} from './box/boxAgent.js';
import {openStorage} from './storage.js';
import {createSignal} from './signal.js';
import {Account} from './sync/account.js';
import {LocalCopy} from './sync/localCopy.js';

const LINK_AFTER = {
  signedOut: 'expired',
  updateApp: 'updateApp',
  updateServer: 'updateServer',
};

/**
 * Everything the app does apart from drawing and keeping time: the account,
 * and for each senior a local copy and a box. Its parts are passed in, so the
 * tests and the fault simulation run this same code.
 */
export class Phone {
  /** `link` is "online", "offline", or one of LINK_AFTER's reasons not to sync. */
  state = createSignal({isOpen: false, seniors: [], link: 'online'});
  #arranging = new Mutex();

  constructor(parts) {
    this.parts = parts;
    this.account = new Account(parts);
  }

  get seniors() {
    return this.state.get().seniors;
  }

  async open() {
    await this.account.open();
    const {seniorIds} = this.account.state.get();
    const seniors = await Promise.all(
      seniorIds.map(id => this.#openSenior(id)),
    );
    this.state.update({isOpen: true, seniors});
  }

  /** One exchange with the server. With `signal`, it first waits for news. */
  refresh(signal) {
    return this.#noteLink(async () => {
      const {account, seniors} = this;
      const userId = account.user.id;
      await account.sendPreferences();
      const isBusy = seniors.some(({copy}) => copy.hasQueue);
      const waits = signal && !isBusy && this.state.get().link === 'online';
      const known = seniors.map(({id, copy}) => ({id, version: copy.version}));
      const seen = {
        circles: known,
        newsVersion: account.state.get().newsVersion,
      };
      const unless = waits ? signatureOf(seen) : undefined;
      const {circles, newsVersion} = await account.call('me', {unless, signal});
      await this.#arranging.runExclusive(
        () => account.user?.id === userId && this.#follow(circles, known),
      );
      const isBehind = ({id, copy}) =>
        copy.hasQueue ||
        circles.some(
          circle => circle.id === id && circle.version !== copy.version,
        );
      await Promise.all(
        this.seniors.filter(isBehind).map(({copy}) => copy.sync()),
      );
      await account.followNews(
        newsVersion,
        this.parts.now() - PHONE_HISTORY.notices,
      );
    });
  }

  async signIn(details) {
    await this.account.signIn(details);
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
        this.seniors.map(async ({id: seniorId, box, copy}) => {
          const phone = await box.unpairing();
          const {newId, now} = this.parts;
          const write = {...phone, id: newId(), type: 'unpairPhone', at: now()};
          return phone
            ? {seniorId, knownVersion: copy.version, writes: [write]}
            : [];
        }),
      );
      await this.#follow([], this.seniors);
      await this.account.signOut(unpairings.flat());
    });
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
      if (error.name !== 'CanceledError') {
        this.state.update({
          link: LINK_AFTER[error.code] ?? 'offline',
        });
      }
      throw error;
    }
  }

  /** Only a circle known before the question can be missing from its answer. */
  async #follow(circles, known) {
    const has = (list, id) => list.some(item => item.id === id);
    const gone = this.seniors.filter(
      ({id}) => has(known, id) && !has(circles, id),
    );
    const added = await Promise.all(
      circles
        .filter(({id}) => !has(this.seniors, id))
        .map(({id}) => this.#openSenior(id)),
    );
    if (gone.length + added.length === 0) return;
    for (const {box, storage} of gone) {
      await box.abandon();
      await storage.clear();
    }
    const seniors = [
      ...this.seniors.filter(one => !gone.includes(one)),
      ...added,
    ];
    this.state.update({seniors});
    const left = gone
      .map(({copy}) => copy.household)
      .find(
        ({members, profile}) =>
          !SENIOR(members[profile?.ownerUserId] ?? {}) ||
          profile.ownerUserId !== this.account.user.id,
      );
    await this.account.save({
      seniorIds: seniors.map(({id}) => id),
      leftCircleOf: left?.profile?.name ?? null,
    });
  }

  async #openSenior(id) {
    const {asyncStorage, now, newId, whenToSend} = this.parts;
    const storage = openStorage(asyncStorage, `senior/${id}`);
    const copy = new LocalCopy({
      userId: this.account.user.id,
      storage,
      now,
      newId,
      exchange: request => this.account.call('sync', id, request),
      onStored: () => whenToSend?.(() => this.#send(copy)),
    });
    await copy.open();
    const box = new BoxAgent({...this.parts, seniorId: id, copy, storage});
    await box.open();
    return {id, storage, copy, box};
  }

  // While offline, the app's own retries take over, at their slower pace.
  #send(copy) {
    if (this.state.get().link !== 'online' || copy.isSyncing || !copy.hasQueue)
      return;
    this.#noteLink(() => copy.sync()).catch(() => {});
  }
}
