import {createCalendar} from '../../src/services/device/calendar';
import {keptPhoto} from '../../src/services/device/keptPhoto';
import {createFamily} from '../support/family';
import {calendar} from './fakes/calendar';
import {system} from './fakes/system';

async function withAppointment() {
  calendar.events.clear();
  calendar.isWilling = true;
  const family = await createFamily();
  const {rose, at, clock} = family;
  const service = createCalendar(clock);
  const save = async time => {
    const appointment = {
      title: 'Eyes',
      kind: 'check',
      remindMin: 60,
      at: at(time, 1),
    };
    await rose.write('saveAppointment', {entryId: 'a', appointment});
    await service.follow(rose.senior);
  };
  await save('10:00');
  return {
    ...family,
    service,
    save,
    add: () => service.add(rose.senior, rose.household.appointments.a),
  };
}

const starts = () =>
  [...calendar.events.values()].map(({startDate}) => startDate);

test('a calendar event is added once, and follows an edit and a deletion', async () => {
  const {rose, service, save, add} = await withAppointment();
  expect(starts()).toEqual([]);
  await add();
  await add();
  await save('11:00');
  expect(starts()).toEqual(['2027-02-02T10:00:00.000Z']);
  await rose.write('deleteAppointment', {entryId: 'a'});
  await service.follow(rose.senior);
  expect(starts()).toEqual([]);
});

test('a past event stays in the calendar when the phone forgets its appointment', async () => {
  const {rose, service, add, go} = await withAppointment();
  await add();
  await go('10:00', 30);
  await rose.sync();
  await service.follow(rose.senior);
  expect([rose.household.appointments, starts().length]).toEqual([{}, 1]);
});

test('a refused calendar permission is reported', async () => {
  const {add} = await withAppointment();
  calendar.isWilling = false;
  await expect(add()).rejects.toMatchObject({code: 'calendarDenied'});
});

test('the latest photo outlasts the camera’s cache, until it is dropped', async () => {
  for (const name of ['first', 'second']) {
    system.files.set('file:///cache/photo.jpg', name);
    await keptPhoto.keep('file:///cache/photo.jpg');
  }
  system.files.delete('file:///cache/photo.jpg');
  expect(await keptPhoto.bytes()).toBe('second');
  await keptPhoto.drop();
  expect(await keptPhoto.uri()).toBeNull();
});
