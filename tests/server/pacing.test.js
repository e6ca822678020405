import {test} from 'node:test';
import {expect} from 'expect';
import {DAY, HOUR, MINUTE} from '../../domain/time.js';
import {planFor} from '../../server/delivery/pacing.js';

/** One person's queue, with a gateway that takes every text. */
function createQueue() {
  let [messages, paces, lastId] = [[], {}, 0];
  const queue = {
    now: 0,
    sent: [],
    add(pace, title, topic = title, fields) {
      const message = {id: ++lastId, seniorId: 'rose', tries: 0, sendAt: 0};
      const body = 'Warfarin, 1 pill. '.repeat(10);
      messages.push({
        ...message,
        pace,
        title,
        body,
        topics: [topic],
        ...fields,
      });
      return queue;
    },
    send() {
      const plan = planFor({messages, paces, channel: 'phone'}, queue.now);
      messages = plan.waiting.filter(one => !plan.next?.parts.includes(one));
      if (!plan.next) return plan;
      paces = plan.next.pacesAfter;
      queue.sent.push(`${plan.next.title}\n${plan.next.body}`);
      return queue.send();
    },
    titles: () => queue.sent.map(text => text.split('\n')[0]),
  };
  return queue;
}

test('repeats beyond the allowance wait, and only the last word is sent', () => {
  const queue = createQueue();
  for (let no = 1; no <= 200; no++)
    queue.add('routine', `${no}`, 'dose').send();
  expect(queue.send().lookAgainAt).toBe(HOUR);
  queue.now = HOUR;
  queue.send();
  expect(queue.titles()).toEqual(['1', '2', '3', '4', '5', '200']);
});

test('a flood delays neither another kind of alert nor another household', () => {
  const queue = createQueue();
  for (let no = 1; no <= 50; no++) {
    queue.add('routine', `refill ${no}`).add('danger', `extra ${no}`).send();
  }
  queue.sent = [];
  queue.add('missed', 'miss').add('danger', 'Max', 'Max', {seniorId: 'max'});
  queue.send();
  expect(queue.titles()).toEqual(['miss', 'Max']);
});

test('a round missed every minute for a day is each told once, in few texts', () => {
  const queue = createQueue();
  const rounds = Array.from({length: DAY / MINUTE}, (_, no) => `<${no}>`);
  for (const round of rounds) {
    queue.add('missed', 'Missed', round, {
      summary: round,
      body: round.repeat(40),
    });
    queue.send();
    queue.now += MINUTE;
  }
  queue.now += HOUR;
  queue.send();
  const told = queue.sent.flatMap(text => [...new Set(text.match(/<\d+>/g))]);
  expect(told).toEqual(rounds);
  expect(queue.sent.length).toBeLessThanOrEqual(61);
});

test('a combined text fits a gateway, and says where the rest is', () => {
  const queue = createQueue();
  for (let no = 1; no <= 500; no++) queue.add('danger', `Too much, time ${no}`);
  queue.send();
  expect(queue.sent).toEqual([expect.stringMatching(/time 500\nThe app has/)]);
  expect(queue.sent[0].length).toBeLessThan(1600);
});

test('a message that fails holds back its own correction, and nothing else', () => {
  const queue = createQueue()
    .add('missed', 'miss 1', 'dose 1', {tries: 1, sendAt: MINUTE})
    .add('routine', 'correction 1', 'dose 1')
    .add('routine', 'refill')
    .add('missed', 'miss 2', 'dose 2');
  expect(queue.send().lookAgainAt).toBe(MINUTE);
  queue.now = MINUTE;
  queue.send();
  expect(queue.titles()).toEqual([
    'refill',
    'miss 2',
    'miss 1',
    'correction 1',
  ]);
});
