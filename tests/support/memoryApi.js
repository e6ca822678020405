import {
  readBatch,
  requireFormat,
  requireRightClock,
  settleBatch,
  signatureOf,
} from '../../domain/authority.js';
import {addMember, newHousehold, requireAccess} from '../../domain/circle.js';
import {EMPTY_HOUSEHOLD, changesBetween} from '../../domain/household.js';
import {DEFAULT_PREFERENCES, newProfile} from '../../domain/input/people.js';
import {Refusal, accept} from '../../domain/refusal.js';
import {review} from '../../domain/review.js';

/** As a network would, so that the two sides share no object. */
const copyOf = value => JSON.parse(JSON.stringify(value ?? null));

const pause = length => new Promise(done => setTimeout(done, length));

/** Accounts, circles and sync by the server's rules, in memory. Every code is `code`. */
export function createMemoryServer({now, code = '123456'}) {
  const users = new Map();
  const tokens = new Map();
  const seniors = new Map();
  const invitations = new Map();
  let made = 0;

  function userOf(token) {
    if (!tokens.has(token)) throw new Refusal('signedOut');
    return tokens.get(token);
  }

  function seniorFor(token, id) {
    const senior = seniors.get(id);
    requireAccess(
      senior?.household ?? EMPTY_HOUSEHOLD,
      userOf(token).id,
      now(),
    );
    return senior;
  }

  function store(senior, changed, since = now()) {
    const context = {now: now(), since: Math.min(since, senior.reviewAt)};
    const {household, nextReviewAt} = review(changed, context);
    const changes = changesBetween(senior.household, household);
    if (changes.length > 0) senior.history.push(changes);
    Object.assign(senior, {household, reviewAt: nextReviewAt});
  }

  function addSenior(user, fields, role) {
    const profile = {id: `senior${++made}`, ...accept(newProfile, fields)};
    const senior = {
      household: EMPTY_HOUSEHOLD,
      history: [],
      settled: new Map(),
    };
    seniors.set(profile.id, Object.assign(senior, {reviewAt: now()}));
    store(senior, newHousehold(profile, user, role, now()));
    return senior.household.profile;
  }

  return {
    about: () => ({status: 'ready', codesInTerminal: false, practiceBox: true}),
    requestCode: () => ({sent: true}),
    verify({contact, code: typed, role, displayName, timezone}) {
      if (typed !== code) throw new Refusal('wrongCode', {field: 'code'});
      if (!users.has(contact)) {
        if (!role) throw new Refusal('profileNeeded');
        const id = `user${++made}`;
        const user = {
          id,
          role,
          displayName,
          email: contact,
          ...DEFAULT_PREFERENCES,
        };
        users.set(contact, user);
        if (role === 'senior')
          addSenior(user, {name: displayName, timezone}, 'self');
      }
      const token = `token${++made}`;
      tokens.set(token, users.get(contact));
      return {token, user: users.get(contact)};
    },
    signOut: token => ({signedOut: tokens.delete(token)}),
    savePreferences: (token, changes) => Object.assign(userOf(token), changes),
    async me(token, {unless} = {}) {
      const user = userOf(token);
      const circles = [...seniors]
        .filter(([, {household}]) => household.members[user.id])
        .map(([id, senior]) => {
          if (senior.reviewAt <= now()) store(senior, senior.household);
          return {id, version: senior.history.length};
        });
      // The real server holds this call until there is news.
      if (unless === signatureOf({circles, newsVersion: 0})) await pause(50);
      return {user, circles, newsVersion: 0, serverAt: now()};
    },
    sync(token, id, {format, knownVersion: version = 0, sentAt, writes}) {
      requireFormat(format);
      requireRightClock(sentAt, now());
      const senior = seniorFor(token, id);
      const batch = readBatch(writes, now());
      const context = {
        settled: senior.settled,
        actorId: userOf(token).id,
        now: now(),
      };
      const {household, results, fresh} = settleBatch(
        senior.household,
        batch,
        context,
      );
      fresh.forEach((refusal, writeId) => senior.settled.set(writeId, refusal));
      store(senior, household, batch.since);
      const latest = senior.history
        .slice(version)
        .flat()
        .map(change => [change.kind + change.id, change]);
      const changes = [...new Map(latest).values()];
      return {
        version: senior.history.length,
        results,
        changes,
        isWhole: !version,
      };
    },
    addSenior: (token, fields) => addSenior(userOf(token), fields, 'family'),
    invite(token, id, role) {
      const invitation = String(++made).padStart(8, 'A');
      invitations.set(invitation, {senior: seniorFor(token, id), role});
      return {code: invitation, role};
    },
    acceptInvitation(token, invitation) {
      if (!invitations.has(invitation)) throw new Refusal('wrongInvitation');
      const {senior, role} = invitations.get(invitation);
      store(senior, addMember(senior.household, userOf(token), role, now()));
      invitations.delete(invitation);
      return {seniorId: senior.household.profile.id, role};
    },
  };
}

/**
 * The spec's stand-in for the API, over a memory server or any other API. Set
 * `faults.delay` (ms), `faults.fail` ("request" or "reply") or `faults.refuse`
 * (a refusal's code).
 */
export function createStandInApi(server) {
  const faults = {delay: 0, fail: null, refuse: null};
  const method =
    name =>
    async (...parts) => {
      if (faults.delay) await pause(faults.delay);
      if (faults.fail === 'request') throw new Error('The request was lost');
      if (faults.refuse) throw new Refusal(faults.refuse);
      const reply = await server[name](...copyOf(parts));
      if (faults.fail === 'reply') throw new Error('The reply was lost');
      return copyOf(reply);
    };
  const methods = Object.keys(server).map(name => [name, method(name)]);
  return {...Object.fromEntries(methods), faults};
}
