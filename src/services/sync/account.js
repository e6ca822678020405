import {Refusal} from '../../../domain/refusal.js';
import {FORMAT} from '../../../domain/writes.js';
import {ignoreFull, openStorage} from '../storage.js';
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
  undelivered: null, // Trouble with the user's messages that was warned of
  warnings: [], // See warnings.js
  sealedUser: null, // The user with the server's seal, in case the server loses them
};
const MOST_WARNINGS = 20;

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
    const stored = await this.storage.read('state');
    const spare = await this.storage.read('spare');
    this.state.update(stored ?? spare ?? {});
    if (Boolean(stored) !== Boolean(spare)) await this.#store();
  }

  /** Twice, since nothing else on the phone can be read without it. */
  #store() {
    const state = this.state.get();
    return Promise.all(
      ['spare', 'state'].map(key => this.storage.save(key, state)),
    ).catch(ignoreFull);
  }

  /** Changes hold at once, and for as long as the app runs if there is no room to store them. */
  async save(changes) {
    const before = this.state.get();
    const isNew = ([key, value]) =>
      JSON.stringify(value) !== JSON.stringify(before[key]);
    this.state.update(
      Object.fromEntries(Object.entries(changes).filter(isNew)),
    );
    if (this.state.get() !== before) await this.#store();
  }

  warn(warning) {
    const warnings = [...this.#warningsBut(warning.id), warning];
    return this.save({warnings: warnings.slice(-MOST_WARNINGS)});
  }

  dismissWarning(id) {
    return this.save({warnings: this.#warningsBut(id)});
  }

  #warningsBut(id) {
    return this.state.get().warnings.filter(warning => warning.id !== id);
  }

  /**
   * For a phone whose token is refused. Resolves to whether the account was
   * deleted. One that a restore lost is put back, ready to sign in to.
   */
  async wasDeleted() {
    const {sealedUser} = this.state.get();
    return (
      Boolean(sealedUser) &&
      (await this.api.putBackAccount(sealedUser)).isDeleted
    );
  }

  /** Calls the API as the signed-in user. */
  async call(method, ...parts) {
    this.#token ??= await this.secrets.read('token');
    if (!this.#token) throw new Refusal('signedOut');
    return this.api[method](this.#token, ...parts);
  }

  /** `ifAnother` runs first if the contact now belongs to another account than this phone's. */
  async signIn(details, ifAnother) {
    const {practiceBox} = await this.api.about();
    const {token, user} = await this.api.verify(details);
    if (this.user && this.user.id !== user.id) await ifAnother();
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
    if (lastSyncs.length > 0)
      await this.storage.save('lastSyncs', lastSyncs).catch(ignoreFull);
    const token = this.#token ?? (await this.secrets.read('token'));
    if (token) await this.secrets.save('tokenToRevoke', token);
    this.state.update(SIGNED_OUT);
    // Removed, not replaced, so that it needs no room.
    await this.storage.remove(['spare', 'state', 'announced']);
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
