import {AppState} from 'react-native';
import {createUnhurried} from '../../src/services/unhurried';

let done;
let later;
const work = () => done++;

function turnTo(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
}

beforeEach(() => {
  jest.useFakeTimers();
  done = 0;
  later = createUnhurried(250);
  turnTo('active');
});

test('work waits for the screen, and repeated requests cannot put it off', () => {
  later(work);
  jest.advanceTimersByTime(200);
  later(work);
  expect(done).toBe(0);
  jest.advanceTimersByTime(50);
  expect(done).toBe(1);
});

test('locking the phone just after a tap does not strand its work', () => {
  later(work);
  turnTo('background');
  expect(done).toBe(1);
  later(work);
  expect(done).toBe(2);
});
