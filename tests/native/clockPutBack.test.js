import {DAY, HOUR, SECOND} from '../../domain/time';
import {createNotifier} from '../../src/services/reminders/notifier';
import {Reminders} from '../../src/services/reminders/reminders';
import '../../src/text';
import {createFamily} from '../support/family';
import {notifications} from './fakes/notifications';
import {resetSystem} from './fakes/system';

let family;

async function remindersOf({app}) {
  const notifier = createNotifier(app.clock);
  await notifier.registerEndpoint();
  return new Reminders({phone: app, notifier, now: app.clock.now});
}

const onShow = () =>
  [...notifications.presented.values()].map(({content}) => content.title);

beforeEach(async () => {
  resetSystem();
  family = await createFamily();
  notifications.reset(family.clock.now);
});

describe.each([5 * SECOND, 90 * SECOND])('a clock put back by %i ms', step => {
  async function ringAt(time, handset) {
    const reminders = await remindersOf(handset);
    family.clock.set(family.at(time));
    await handset.sync();
    await reminders.update();
    handset.clockError = -step;
    await reminders.update();
    await reminders.update({afresh: true});
    expect(notifications.rung).toHaveLength(1);
  }

  test('leaves family’s alert on show', async () => {
    await family.add('A');
    await ringAt('09:05', await family.addTom());
    expect(onShow()).toEqual(['Rose may have missed a dose']);
  });

  test('leaves a late reminder of a dose on show', async () => {
    await family.add('A');
    await ringAt('08:07', family.rose);
    expect(onShow()).toEqual(['Time for your 8:00\u00a0AM medicine']);
  });

  test('leaves a late reminder of an appointment on show', async () => {
    const at = family.at('14:00');
    const appointment = {title: 'Eyes', kind: 'check', remindMin: 180, at};
    await family.rose.write('saveAppointment', {entryId: 'a', appointment});
    await ringAt('12:00', family.rose);
    expect(onShow()).toEqual(['Appointment today at 2:00\u00a0PM']);
  });
});

test('a reminder that rang an hour early is taken away, and rings again on time', async () => {
  const {rose, clock, at} = family;
  await family.add('A');
  const reminders = await remindersOf(rose);
  await reminders.update();
  notifications.now = () => clock.now() + rose.clockError;
  clock.set(at('07:00'));
  rose.clockError = HOUR;
  notifications.deliver();
  expect(onShow()).toHaveLength(1);
  rose.clockError = 0;
  await reminders.update();
  expect(onShow()).toEqual([]);
  clock.set(at('08:00'));
  notifications.deliver();
  expect(onShow()).toEqual(['Time for your 8:00\u00a0AM medicine']);
});

test('family who signed in with a clock a day ahead hear of today’s missed dose', async () => {
  await family.add('A');
  const tom = await family.addTom();
  await tom.app.signOut();
  tom.clockError = DAY;
  const contact = 'family@example.com';
  await tom.api.requestCode({contact});
  await tom.app.signIn({contact, code: '123456'});
  await tom.sync();
  const reminders = await remindersOf(tom);
  family.clock.set(family.at('09:05'));
  await tom.sync();
  await reminders.update();
  expect(onShow()).toEqual(['Rose may have missed a dose']);
});
