import {isHandlingConfirmed} from '../../domain/box/handling.js';
import {pillsToTakeAlong} from '../../domain/box/outings.js';
import {openQuestions} from '../../domain/box/questions.js';
import {compartmentView} from '../../domain/box/view.js';
import {dosesBetween} from '../../domain/doses/timeline.js';
import {noticesFor} from '../../domain/notices.js';
import {planReminders} from '../../domain/reminders.js';
import {DAY, SECOND, dayOfDate, instantOf} from '../../domain/time.js';
import {noticeText} from '../../domain/wording/notices.js';
import {createMemoryServer} from './memoryApi.js';
import {Hardware} from '../../src/services/practiceBox/hardware.js';
import {Room} from '../../src/services/practiceBox/room.js';
import {createClock} from './clock.js';
import {createDice} from './dice.js';
import {Handset} from './handset.js';
import {medicineWith} from './medicines.js';

/** Rose's phone and box on the real phone-side code, with a memory server. */
export async function createFamily(options = {}) {
  const {
    model,
    packetSize,
    date = '2027-02-01',
    zone = 'Europe/Berlin',
    backend,
  } = options;
  const at = (time, days = 0) =>
    instantOf(dayOfDate(date) + days, time.slice(0, 5), zone) +
    time.slice(6) * SECOND;
  const clock = backend?.clock ?? createClock(0);
  clock.set(at('06:00'));
  const {now} = clock;
  const server = backend?.api ?? createMemoryServer({now});
  const box = new Hardware({now, random: createDice(1).random, model});
  const obeyed = [];

  async function signIn(name, role, mailbox = role) {
    const room = new Room(box, {
      packetSize,
      onObeyed: command => obeyed.push(command),
    });
    const handset = new Handset({name, server, now, room});
    const contact = `${mailbox}${options.tag ?? ''}@example.com`;
    await handset.start();
    await handset.api.requestCode({contact});
    const code = backend?.codeFor(contact) ?? '123456';
    await handset.app.signIn({
      contact,
      code,
      role,
      displayName: name,
      timezone: zone,
    });
    return handset;
  }

  const rose = await signIn('Rose', 'senior');
  await rose.sync();
  return {
    rose,
    box,
    clock,
    at,
    signIn,
    /** What the box has obeyed since this was last asked. */
    newCommands: () => obeyed.splice(0),
    async go(time, days) {
      clock.set(at(time, days));
      await rose.syncBox();
    },
    async near(isNear, handset = rose) {
      handset.room.state.update({isNear});
      await handset.syncBox();
    },
    async addTom() {
      const tom = await signIn('Tom', 'family');
      await rose.sync();
      await tom.app.join(
        (await rose.app.invite(rose.senior.id, 'family')).code,
      );
      await rose.sync();
      return tom;
    },
    add(medicineId, fields) {
      const medicine = medicineWith({name: medicineId, ...fields});
      return rose.write('addMedicine', {medicineId, medicine});
    },
    doses: (days = 0) =>
      dosesBetween(rose.household, at('00:00', days), at('00:00', days) + DAY),
    async takeFromBox(c, pills = 1) {
      const moved = box.openLid(c);
      if (moved) box.movePills(c, -pills);
      box.closeLid(c);
      await rose.syncBox();
      return moved;
    },
  };
}

/**
 * Rose with her son Tom far away, and a paired box that holds `medicines`,
 * by id, all locked. `options.pair` pairs her phone some other way.
 */
export async function boxedFamily(medicines, options = {}) {
  const family = await createFamily(options);
  const {rose, box, clock, doses} = family;
  const tom = await family.addTom();
  for (const [id, fields] of Object.entries(medicines)) {
    await family.add(id, fields);
  }
  await (options.pair ?? (() => rose.pair()))(family);
  const lids = Object.values(medicines).flatMap(one => one.compartment ?? []);
  await rose.write('lockLids', {lids});
  await rose.sync();
  const asked = () => openQuestions(rose.household, clock.now());
  const isConfirmed = (no, phone = rose) =>
    isHandlingConfirmed(phone.household, no, clock.now());

  async function noticesTo(phone) {
    for (const each of [rose, phone]) await each.sync();
    const {household, app} = phone;
    return noticesFor(household, app.account.user.id)
      .reverse()
      .map(notice => ({...notice, ...noticeText(notice, household.profile)}));
  }

  /** Starts a guided flow. As on the screen, it goes on only once the box knows. */
  async function handle(purpose, ...handled) {
    await rose.write('startHandling', {lids: handled, purpose});
    if (!handled.every(no => isConfirmed(no))) {
      throw new Error('The box has not confirmed the handling');
    }
  }

  return {
    ...family,
    tom,
    /** Rose's phone is online on either side of the wait. */
    async go(time, days) {
      await rose.sync();
      await family.go(time, days);
      await rose.sync();
    },
    asked,
    handle,
    isConfirmed,
    noticesTo,
    /** The kinds of notice that Tom, or another, has had. */
    told: async (phone = tom) => (await noticesTo(phone)).map(({kind}) => kind),
    view: (no, phone = rose) =>
      compartmentView(phone.household, no, clock.now()),
    stock: (id = 'a') => rose.household.medicines[id].stock,
    /** What a person at the box sees of a lid. */
    seen: no =>
      `${box.isLocked(no) ? 'locked' : 'free'}${box.isRinging(no) ? ', ringing' : ''}`,
    reminders: () =>
      planReminders([{household: rose.household, isOwn: true}], clock.now()),
    report: (state, dose = doses()[0]) =>
      rose.write('reportDose', {doseId: dose.id, state}),
    undo: (dose = doses()[0]) =>
      rose.write('undoReport', {doseId: dose.id, reportId: dose.report.id}),
    edit: (medicineId, changes, fields) =>
      rose.write('editMedicine', {medicineId, changes, ...fields}),
    answer: (answer, {opening, dose} = asked()[0]) =>
      rose.write('answerOpening', {
        openingId: opening.id,
        doseId: dose?.id,
        answer,
      }),
    /** The whole flow for taking doses along. Resolves to the amounts, by lid. */
    async takeAlong(until) {
      const items = pillsToTakeAlong(rose.household, until, clock.now());
      await handle('takeAlong', ...items.map(({no}) => no));
      for (const {no, amount} of items) await family.takeFromBox(no, amount);
      clock.advance(30 * SECOND);
      await rose.write('takeAlong', {outingId: 'trip', until, items});
      return Object.fromEntries(items.map(({no, amount}) => [no, amount]));
    },
  };
}
