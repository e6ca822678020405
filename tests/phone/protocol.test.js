import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {expect} from 'expect';
import {Hardware} from '../../src/services/practiceBox/hardware.js';
import {createPracticeLink} from '../../src/services/practiceBox/practiceLink.js';
import {Room} from '../../src/services/practiceBox/room.js';
import {createClock} from '../support/clock.js';

const page = readFileSync(
  new URL('../../docs/box-protocol.md', import.meta.url),
  'utf8',
);
const linesFor = model =>
  [...page.matchAll(/```exchange ?(\w*)\n(.*?)\n```/gs)]
    .filter(([, label]) => (label || 'first') === model)
    .flatMap(([, , block]) => block.split('\n'));

/** A box whose random numbers are the ones printed on the page. */
class PrintedBox extends Hardware {
  digits(length) {
    if (length === 8) return `a${(this.memories = (this.memories ?? 0) + 1)}`;
    return {5: '20417', 6: '482913', 32: '9f86d081884c7d659a2feaa0c55ad015'}[
      length
    ];
  }
}

for (const [model, packetSize] of [
  ['first', 20],
  ['first', 182],
  ['counts', 20],
  ['counts', 182],
]) {
  test(`the protocol page’s exchanges with a "${model}" box replay in ${packetSize}-byte packets`, async () => {
    const clock = createClock(1801461600_000);
    const box = new PrintedBox({now: clock.now, model});
    const link = createPracticeLink(new Room(box, {packetSize}), {
      log: console.error,
    });
    const heard = [];
    const connect = () =>
      link.connect('PB-20417', {
        onMessage: message => heard.push(message),
        onClose() {},
      });
    let connection = await connect();
    const seen = c =>
      (box.isRinging(c) && 'ringing') ||
      (box.isLocked(c) && 'locked') ||
      (box.isLit(c) && !box.isRefilling(c) ? 'lit' : 'free');
    const happenings = {
      wait: seconds => clock.advance(seconds * 1000),
      open: c => box.openLid(c),
      force: c => box.openLid(c, {force: true}),
      close: (c, pills = 1) => (box.movePills(c, -pills), box.closeLid(c)),
      lose: async () => (box.losePower(), (connection = await connect())),
    };

    const lines = linesFor(model);
    expect(lines.length).toBeGreaterThan(30);
    for (const line of lines) {
      const [mark, word, ...numbers] = line.split(' ');
      if (mark === '<') {
        expect(heard.shift()).toEqual(JSON.parse(word));
        continue;
      }
      expect(heard).toEqual([]);
      if (mark === '>') await connection.send(JSON.parse(word));
      else if (happenings[word]) await happenings[word](...numbers.map(Number));
      else expect(`! ${seen(Number(numbers[0]))} ${numbers[0]}`).toBe(line);
    }
    expect(heard).toEqual([]);
  });
}
