import {Refusal} from '../../../domain/refusal.js';
import {FORMAT} from '../../../domain/writes.js';
import {openStorage} from '../storage.js';
import {createSignal} from '../signal.js';

const SIGNED_OUT = {
  user: null,
  signedInAt: null,
  seniorIds: [],
  chosenId: null,
  unsent: null,
  reminds: {},
  readNotices: {},
  newsVersion: 0,
  bookingNotices: [],
  leftCircleOf: null,
  practiceBox: false,
};

/**
 * Who is signed in. The stored account decides that, not the token: a keychain
 * can fail to read, and can outlive the app.
 */
export class Account {
  state = createSignal(SIGNED_OUT);
  #token = null;

  constructor({asyncStorage, secrets, api, now}) {
    Object.assign(this, {
      secrets,
      api,
      now,
      storage: openStorage(asyncStorage, 'account'),
    });
  }

  get user() {
    return this.state.get().user;
  }

  async open() {
    this.state.update((await this.storage.read('state')) ?? {});
  }

  save(changes) {
    const before = this.state.get();
    const isNew = ([key, value]) =>
      JSON.stringify(value) !== JSON.stringify(before[key]);
    this.state.update(
      Object.fromEntries(Object.entries(changes).filter(isNew)),
    );
    const after = this.state.get();
    return after === before ? undefined : this.storage.save('state', after);
  }

  /** Calls the API as the signed-in user. */
  async call(method, ...parts) {
    this.#token ??= await this.secrets.read('token');
    if (!this.#token) throw new Refusal('signedOut');
    return this.api[method](this.#token, ...parts);
  }

  async signIn(details) {
    const {practiceBox} = await this.api.about();
    const {token, user} = await this.api.verify(details);
    await this.secrets.save('token', token);
    this.#token = token;
    // Signing in again after an expiry keeps what this phone had.
    await this.save(
      this.user ? {} : {user, signedInAt: this.now(), practiceBox},
    );
  }

  choosePreferences(changes) {
    const {user, unsent} = this.state.get();
    return this.save({
      user: {...user, ...changes},
      unsent: {...unsent, ...changes},
    });
  }

  async sendPreferences() {
    const {unsent} = this.state.get();
    if (!unsent) return;
    await this.call('savePreferences', unsent);
    if (this.state.get().unsent === unsent) await this.save({unsent: null});
  }

  /** Fetches the notices about bookings, and settings made on another phone, if there may be new ones. */
  async followNews(newsVersion, since) {
    const {user, newsVersion: known} = this.state.get();
    if (newsVersion === known) return;
    const {items} = await this.call('bookingNotices');
    const {user: latest} = await this.call('me');
    if (this.user?.id !== user.id) return;
    await this.save({
      newsVersion,
      user: {...latest, ...this.state.get().unsent},
      bookingNotices: items.filter(({at}) => at >= since),
    });
  }

  /** `lastSyncs` are sent with the old token before it is revoked. */
  async signOut(lastSyncs) {
    if (lastSyncs.length > 0) await this.storage.save('lastSyncs', lastSyncs);
    const token = this.#token ?? (await this.secrets.read('token'));
    if (token) await this.secrets.save('tokenToRevoke', token);
    await this.save(SIGNED_OUT);
    await this.storage.remove(['announced']);
    this.#token = null;
    await this.secrets.remove('token');
  }

  /** Signing out works offline, so the server may hear of it only later. */
  async revokeOldToken() {
    const token = await this.secrets.read('tokenToRevoke');
    if (!token) return;
    for (const {seniorId, ...request} of (await this.storage.read(
      'lastSyncs',
    )) ?? []) {
      await this.api
        .sync(token, seniorId, {format: FORMAT, ...request})
        .catch(error => {
          if (!['signedOut', 'notFound'].includes(error.code)) throw error;
        });
    }
    await this.storage.remove(['lastSyncs']);
    await this.api.signOut(token).catch(error => {
      if (error.code !== 'signedOut') throw error;
    });
    await this.secrets.remove('tokenToRevoke');
  }
}
