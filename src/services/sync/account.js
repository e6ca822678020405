import {Refusal} from '../../../domain/refusal.js';
import {createShelf} from '../shelf.js';
import {createSignal} from '../signal.js';

const SIGNED_OUT = {
  user: null,
  seniorIds: [],
  chosenId: null,
  unsent: null,
  reminds: {},
  readNotices: {},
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

  constructor({storage, secrets, api}) {
    Object.assign(this, {secrets, api, shelf: createShelf(storage, 'account')});
  }

  get user() {
    return this.state.get().user;
  }

  async open() {
    this.state.update((await this.shelf.read('state')) ?? {});
  }

  save(changes) {
    const before = this.state.get();
    const isNew = ([key, value]) =>
      JSON.stringify(value) !== JSON.stringify(before[key]);
    this.state.update(
      Object.fromEntries(Object.entries(changes).filter(isNew)),
    );
    const after = this.state.get();
    return after === before ? undefined : this.shelf.save('state', after);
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
    await this.save({user: this.user ?? user, practiceBox});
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

  async signOut() {
    const token = this.#token ?? (await this.secrets.read('token'));
    if (token) await this.secrets.save('tokenToRevoke', token);
    await this.save(SIGNED_OUT);
    this.#token = null;
    await this.secrets.remove('token');
  }

  /** Signing out works offline, so the server may hear of it only later. */
  async revokeOldToken() {
    const token = await this.secrets.read('tokenToRevoke');
    if (!token) return;
    await this.api.signOut(token).catch(error => {
      if (error.code !== 'signedOut') throw error;
    });
    await this.secrets.remove('tokenToRevoke');
  }
}
