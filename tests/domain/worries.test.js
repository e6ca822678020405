import {test} from 'node:test';
import {expect} from 'expect';
import {otherTakenNear} from '../../domain/doses/nearness.js';
import {planReminders} from '../../domain/reminders.js';
import {worryAbout} from '../../domain/worries.js';
import {Home} from '../support/home.js';

const kindOfWorry = ({household, now}) => worryAbout(household, now)?.kind;

test('family’s worry is too many pills, then a missed dose, then the box', () => {
  const home = new Home().add('a', {compartment: 1}).withBox('counts').obey();
  const worry = () => home.notices() && worryAbout(home.household, home.now);
  expect(worry()).toBeNull();
  home.status({batt: 10, 1: 30});
  expect(worry()).toEqual({kind: 'box', trouble: 'lowBattery'});
  home.go('09:30');
  expect(worry().kind).toBe('missed');
  home.go('15:00').open(1, {out: 3});
  expect(worry().notice.kind).toBe('tooMuch');
});

test('a skip is a worry for a day, but hides no other', () => {
  const home = new Home().add('a').add('b', {times: ['12:00']});
  home.go('08:01').skip(home.doses()[0]);
  expect(worryAbout(home.household, home.now)).toMatchObject({
    kind: 'skipped',
    doses: [{name: 'a'}],
    count: 1,
  });
  expect(kindOfWorry(home.go('13:00'))).toBe('missed');
  expect(kindOfWorry(home.take(home.doses()[1]))).toBe('skipped');
  expect(kindOfWorry(home.go('08:01', 1))).toBeUndefined();
});

test('a dose taken far from its time cautions only the dose that it came nearest', () => {
  function cautioned(index, ...takenAt) {
    const times = ['08:00', '20:00'];
    const home = new Home().add('a', {times}).add('b', {times});
    const ofA = home.doses().filter(({name}) => name === 'a');
    home.go(...takenAt).take(ofA[index]);
    return [0, 1, 2, 3].flatMap(days =>
      home
        .doses(days)
        .filter(dose => otherTakenNear(home.household, dose))
        .map(({name, time}) => `${name} ${days} ${time}`),
    );
  }
  expect(cautioned(0, '14:00')).toEqual([]);
  expect(cautioned(0, '14:01')).toEqual(['a 0 20:00']);
  expect(cautioned(0, '20:00')).toEqual(['a 0 20:00']);
  expect(cautioned(0, '09:00', 2)).toEqual(['a 2 08:00']);
  expect(cautioned(1, '07:50')).toEqual(['a 0 08:00']);
});

test('yesterday’s dose taken just before today’s is in its reminder, and both taken worry family', () => {
  const takenAt = (late, next) => {
    const home = new Home().add('insulin', {times: ['21:00']});
    home.go(late, 1).take(home.doses()[0]);
    const [{body}] = planReminders([{household: home.household}], home.now);
    const before = kindOfWorry(home);
    return {body, before, home: home.go(next, 1).take(home.doses(1)[0])};
  };
  const {body, before, home} = takenAt('20:15', '21:00');
  expect(body).toMatch(/Another dose of it was taken today at 8:15\sPM/);
  expect([before, kindOfWorry(home)]).toEqual([undefined, 'doubled']);
  home.add('b', {times: ['22:00']});
  expect(kindOfWorry(home.go('23:00', 1))).toBe('missed');
  expect(kindOfWorry(takenAt('09:30', '21:29').home)).toBe('doubled');
  expect(kindOfWorry(takenAt('09:30', '21:30').home)).toBeUndefined();
});
