import {Mutex} from 'async-mutex';
import {canManage} from '../../../domain/circle.js';
import {MISSED_AFTER} from '../../../domain/doses/schedule.js';
import {snoozeRefusal} from '../../../domain/doses/snoozing.js';
import {dosesToTake} from '../../../domain/doses/today.js';
import {planAppointments} from '../../../domain/health/appointmentReminders.js';
import {SENIOR, isPastTrouble, noticesFor} from '../../../domain/notices.js';
import {isNewReach} from '../../../domain/reminderReach.js';
import {
  catchUpReminder,
  planReminders,
  remindsByDefault,
  ringingDoses,
} from '../../../domain/reminders.js';
import {SECOND} from '../../../domain/time.js';
import {bookingNoticeText} from '../../../domain/wording/bookings.js';
import {noticeText} from '../../../domain/wording/notices.js';
import {say} from '../../../domain/wording/say.js';
import {createSignal} from '../signal.js';
import {createNotesToSelf} from './notesToSelf.js';

const TEST_DELAY = 5 * SECOND;

/** Keeps the phone's notifications in step with its households. */
export class Reminders {
  /** `problem` says why reminders cannot work; `shown` are those on the page. */
  state = createSignal({problem: null, shown: []});
  /** Counts the times that the person has come to the app by a reminder. */
  visits = createSignal({count: 0});
  /** Forms with unsaved text, which a change of senior would close. */
  unsavedForms = new Set();
  #turn = new Mutex();
  #scheduled = new Map();
  /** The doses whose reminder was scheduled, or seen on show, since the app started. */
  #reminded = new Set();
  #notes;

  constructor({phone, notifier, now, log = () => {}}) {
    Object.assign(this, {phone, notifier, now, log});
    this.#notes = createNotesToSelf(log);
  }

  get #seniors() {
    return this.phone.seniors.filter(({copy}) => copy.household.profile);
  }

  /** The households whose doses ring on this phone, and those whose appointments do. */
  get #ringing() {
    const {user, reminds} = this.phone.account.state.get();
    const all = this.#seniors.map(({copy: {household}}) => ({
      household,
      isOwn: SENIOR(household.members[user.id] ?? {}),
    }));
    const ringsDoses = ({household}) =>
      reminds[household.profile.id] ?? remindsByDefault(household, user.id);
    return {
      cared: all.filter(ringsDoses),
      attended: all.filter(
        one => ringsDoses(one) || canManage(one.household, user.id),
      ),
    };
  }

  /** With `afresh` it trusts no earlier work: Android can drop alarms unseen. */
  update({afresh = false} = {}) {
    return this.#turn.runExclusive(async () => {
      if (afresh) {
        this.#scheduled.clear();
        this.state.update({problem: await this.notifier.problem()});
      }
      await this.#schedule();
      await this.#announceNotices();
    });
  }

  async mend() {
    await this.notifier.mend(this.state.get().problem);
    await this.update({afresh: true});
  }

  sendTest() {
    return this.notifier.scheduleLocal({
      id: 'test',
      sound: 'dose',
      at: this.now() + TEST_DELAY,
      title: say('reminders.testTitle'),
      body: say('reminders.testBody'),
    });
  }

  /** Handles what the Notifier reports: a reminder shown, tapped or answered. */
  async receive({action, reminder}) {
    if (action === 'shown') return this.#show(reminder);
    this.hide(({id}) => id === reminder.id);
    if (reminder.id === 'test') return;
    const senior = this.#seniors.find(({id}) => id === reminder.seniorId);
    try {
      if (senior) await this.#answer(senior, action, reminder);
      await this.#noteRung(reminder.doseIds ?? []);
    } finally {
      // Also when Taken could not be saved, so that the dose is seen to be open.
      await this.#turnTo(senior, action, reminder);
    }
  }

  async #turnTo(senior, action, reminder) {
    if (this.unsavedForms.size > 0) {
      // The form stays, under a banner that leads to the dose.
      if (action === 'open') this.#show(reminder);
      return;
    }
    this.visits.update({count: this.visits.get().count + 1});
    if (senior) await this.phone.account.save({chosenId: senior.id});
  }

  async #answer({copy}, action, reminder) {
    const now = this.now();
    // A button on an old reminder must not record a dose that is long past.
    const doses = dosesToTake(copy.household, now).filter(({id}) =>
      reminder.doseIds?.includes(id),
    );
    for (const dose of doses) {
      const doseId = dose.id;
      if (action === 'taken')
        await copy.write('reportDose', {doseId, state: action, shown: dose});
      if (action === 'snooze' && !snoozeRefusal(dose, now))
        await copy.write('snoozeDose', {doseId});
    }
  }

  /** A dose goes first, in place of that senior's last. Others wait their turn. */
  #show(reminder) {
    const {id, seniorId, doseIds} = reminder;
    this.hide(
      old =>
        old.id === id || (doseIds && old.doseIds && old.seniorId === seniorId),
    );
    const {shown} = this.state.get();
    this.state.update({
      shown: doseIds ? [reminder, ...shown] : [...shown, reminder],
    });
  }

  hide(test) {
    const {shown} = this.state.get();
    if (shown.some(test))
      this.state.update({shown: shown.filter(one => !test(one))});
  }

  #noteReminded({doseIds = []}) {
    doseIds.forEach(id => this.#reminded.add(id));
  }

  /** These doses were answered or rung for late, so a restart does not ring them again. */
  async #noteRung(doseIds) {
    const {storage} = this.phone.account;
    const now = this.now();
    const recent = Object.entries(
      (await this.#notes.read(storage, 'rung')) ?? {},
    ).filter(([, at]) => at > now - MISSED_AFTER);
    const entries = [...recent, ...doseIds.map(id => [id, now])];
    await this.#notes.save(storage, 'rung', Object.fromEntries(entries));
  }

  async #catchUps(cared, now) {
    const rung = await this.#notes.read(this.phone.account.storage, 'rung');
    const remindedAt = id =>
      this.#reminded.has(id) ? Infinity : (rung?.[id] ?? 0);
    return cared.flatMap(one => catchUpReminder(one, remindedAt, now));
  }

  async #schedule() {
    const presented = await this.notifier.presented();
    presented.forEach(one => this.#noteReminded(one));
    // Any of these that is still in the plan rang early, and must ring again.
    const onShow = [...presented, ...this.state.get().shown].map(({id}) => id);
    onShow.forEach(id => this.#scheduled.delete(id));
    const now = this.now();
    const {storage} = this.phone.account;
    const known = (await this.#notes.read(storage, 'appointments')) ?? [];
    const {cared, attended} = this.#ringing;
    const catchUps = await this.#catchUps(cared, now);
    const ahead = planReminders(cared, now, this.notifier.capacity);
    const appointments = planAppointments(attended, known, now);
    const wanted = [...catchUps, ...ahead, ...appointments.reminders];
    const plan = new Map(wanted.map(one => [one.id, one]));
    const ringing = cared.flatMap(({household}) =>
      ringingDoses(household, now),
    );
    const isObsolete = ({id, at, seniorId, doseIds}) => {
      // Until a damaged copy is fetched again, its reminders are all that is left.
      if (!seniorId || this.#isLost(seniorId)) return false;
      if (at > now) return !plan.has(id) || onShow.includes(id);
      if (appointments.isStale(id)) return true;
      if (!doseIds) return !this.#seniors.some(one => one.id === seniorId);
      return !doseIds.every(doseId => ringing.some(dose => dose.id === doseId));
    };
    await this.notifier.withdraw(isObsolete);
    this.hide(isObsolete);
    const before = this.#scheduled;
    this.#scheduled = new Map();
    for (const [id, reminder] of plan) {
      const json = JSON.stringify(reminder);
      // Given a time, one for now would seem to lie ahead if the clock went back.
      const at = reminder.at > now ? reminder.at : undefined;
      if (before.get(id) !== json)
        await this.notifier.scheduleLocal({...reminder, at});
      this.#scheduled.set(id, json);
      this.#noteReminded(reminder);
    }
    await this.#notes.save(storage, 'appointments', appointments.known);
    await this.#noteRung(catchUps.flatMap(({doseIds}) => doseIds));
    if (this.notifier.ringsWhenClosed) await this.#tellReach(cared, ahead);
  }

  #isLost(seniorId) {
    return this.phone.seniors.some(
      ({id, copy}) => id === seniorId && copy.state.get().isLost,
    );
  }

  /** Lets the server warn in time, should the app not run again before they end. */
  async #tellReach(cared, ahead) {
    const end = ahead.find(({isLast}) => isLast)?.at ?? null;
    for (const {id, copy, storage} of this.#seniors) {
      const rings = cared.some(({household}) => household.profile.id === id);
      const until = rings ? end : null;
      if (!isNewReach(await this.#notes.read(storage, 'reach'), until))
        continue;
      await copy
        .write('noteReminders', {until}, {isQuiet: true})
        .then(() => this.#notes.save(storage, 'reach', until), this.log);
    }
  }

  async #announceNotices() {
    const {account} = this.phone;
    const {user, bookingNotices} = account.state.get();
    for (const {id: seniorId, copy, storage} of this.#seniors) {
      const {profile} = copy.household;
      // An app that runs has just planned more reminders.
      const isPast = notice =>
        isPastTrouble(copy.household, notice) ||
        (notice.kind === 'remindersEnding' && notice.userId === user.id);
      const notices = noticesFor(copy.household, user.id).filter(
        notice => !isPast(notice),
      );
      await this.#announce(storage, notices, notice => ({
        seniorId,
        ...noticeText(notice, profile),
      }));
    }
    await this.#announce(account.storage, bookingNotices, bookingNoticeText);
  }

  /** Shows each notice once. A phone that signs in announces none of the old ones. */
  async #announce(storage, notices, contentOf) {
    const announced = (await this.#notes.read(storage, 'announced')) ?? [];
    const {signedInAt} = this.phone.account.state.get();
    const fresh = notices.filter(
      ({id, at}) => at >= signedInAt && !announced.includes(id),
    );
    if (fresh.length === 0) return;
    for (const notice of fresh.reverse()) {
      const content = contentOf(notice);
      await this.notifier.scheduleLocal({
        ...content,
        id: `notice-${content.seniorId}-${notice.id}`,
      });
    }
    await this.#notes.save(
      storage,
      'announced',
      notices.map(({id}) => id),
    );
  }
}
