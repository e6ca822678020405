import {test} from 'node:test';
import {expect} from 'expect';
import fc from 'fast-check';
import {
  LONGEST_MESSAGE,
  MessageReader,
  toPackets,
} from '../../domain/box/packets.js';
import {createJoiner, split} from '../../src/services/practiceBox/framing.js';

const STATUS = {ev: 'status', batt: 82, counts: [0, 0, 28, 0, 0, 0, 0]};

function listen() {
  const heard = {messages: [], dropped: []};
  const reader = new MessageReader({
    onMessage: message => heard.messages.push(message),
    onDropped: reason => heard.dropped.push(reason),
  });
  return {
    ...heard,
    reader,
    feed: packets => packets.forEach(packet => reader.read(packet)),
  };
}

test('a message that fits one packet travels as its JSON alone', () => {
  const [packet] = toPackets({op: 'lock', c: 3, on: true}, 182);
  expect(Buffer.from(packet).toString()).toBe('{"op":"lock","c":3,"on":true}');
});

test('the box joins what the app splits, at any packet size', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 20, max: 182}),
      fc.nat(2000),
      (size, length) => {
        const message = {op: 'x'.repeat(length)};
        const packets = toPackets(message, size);
        expect(
          Math.max(...packets.map(packet => packet.length)),
        ).toBeLessThanOrEqual(size);
        expect(packets.map(createJoiner()).at(-1)).toEqual(message);
      },
    ),
    {seed: 3},
  );
});

test('random bytes never crash the reader or grow it, and the next message is read', () => {
  const header = fc.oneof(
    fc.nat(255),
    fc.constantFrom(0x7b, 0xc0, 0x81, 0xa1, 0xe0),
  );
  const packet = fc
    .tuple(header, fc.uint8Array({maxLength: 200}))
    .map(([first, rest]) => Uint8Array.of(first, ...rest));
  fc.assert(
    fc.property(
      fc.array(fc.oneof(packet, fc.uint8Array()), {maxLength: 60, size: 'max'}),
      noise => {
        const {reader, feed, messages} = listen();
        feed(noise);
        expect(reader.buffered).toBeLessThanOrEqual(LONGEST_MESSAGE);
        feed(split(STATUS, 20));
        expect(messages).toEqual([STATUS]);
      },
    ),
    {seed: 4, numRuns: 1000},
  );
});

test('a message that never ends, lacks a part or is unknown is dropped and logged', () => {
  const {reader, feed, messages, dropped} = listen();
  for (const packet of split({ev: 'x'.repeat(50_000)}, 182).slice(0, -1)) {
    reader.read(packet);
    expect(reader.buffered).toBeLessThanOrEqual(LONGEST_MESSAGE);
  }
  feed(split(STATUS, 20).toSpliced(1, 1));
  feed([
    ...split({ev: 'dance'}, 182),
    ...split({ev: 'opened', c: 8, t: 1}, 182),
  ]);
  expect(messages).toEqual([]);
  expect(new Set(dropped)).toEqual(
    new Set(['oversized', 'outOfOrder', 'unknown']),
  );
});
