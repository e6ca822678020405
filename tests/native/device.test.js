import {File, Paths} from 'expo-file-system';
import {createCalendar} from '../../src/services/device/calendar';
import {keptPhoto} from '../../src/services/device/keptPhoto';
import {currentCell} from '../../src/services/device/location';
import {secrets} from '../../src/services/device/secrets';
import {createFamily} from '../support/family';
import {calendar} from './fakes/calendar';
import {resetSystem, system} from './fakes/system';

beforeEach(resetSystem);
afterEach(() => jest.useRealTimers());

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
  const cached = new File(Paths.cache, 'photo.jpg');
  for (const text of ['first', 'second']) {
    cached.write(text);
    await keptPhoto.keep(cached.uri);
  }
  cached.delete();
  expect(Buffer.from(await keptPhoto.bytes()).toString()).toBe('second');
  await keptPhoto.drop();
  await expect(keptPhoto.bytes()).rejects.toThrow();
});

test('a position leaves the phone only as its cell', async () => {
  system.position = {latitude: 52.520008, longitude: 13.404954};
  expect(await currentCell()).toBe('u33dc');
});

test('a location that is refused, or never found, is reported', async () => {
  jest.useFakeTimers();
  const unknown = currentCell().catch(({code}) => code);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await unknown).toBe('locationUnknown');
  system.isWilling = false;
  await expect(currentCell()).rejects.toMatchObject({code: 'locationDenied'});
});

test('a box’s key can be read while the phone is locked, until it is removed', async () => {
  const name = 'boxKey.3f2b8c1e-7a4d-4e0b-9c55-0d6f1a2b3c4d';
  await secrets.save(name, 'key');
  system.isLocked = true;
  expect(await secrets.read(name)).toBe('key');
  await secrets.remove(name);
  expect(await secrets.read(name)).toBeNull();
});
