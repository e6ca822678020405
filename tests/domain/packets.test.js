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

function read(...packets) {
  const heard = [];
  const reader = new MessageReader({
    onMessage: message => heard.push(message),
    onDropped: reason => heard.push(reason),
  });
  for (const packet of packets) {
    reader.read(
      typeof packet === 'string' ? Buffer.from(packet, 'latin1') : packet,
    );
  }
  return heard;
}

test('a longer message is cut behind numbered headers', () => {
  const texts = size =>
    toPackets({op: 'lock', c: 3, on: true}, size).map(packet =>
      Buffer.from(packet).toString('latin1'),
    );
  expect(texts(29)).toEqual(['{"op":"lock","c":3,"on":true}']);
  expect(texts(20)).toEqual(['\xC0{"op":"lock","c":3,', '\xA1"on":true}']);
  expect(texts(11).map(text => text[0])).toEqual(['\xC0', '\x81', '\xA2']);
});

test('parts are joined only in order, and each fault is named', () => {
  const opened = {ev: 'opened', c: 3, t: 5};
  const [first, middle, last] = [
    '\xC0{"ev":"opened",',
    '\x81"c":3,',
    '\xA2"t":5}',
  ];
  expect(read(first, middle, last)).toEqual([opened]);
  expect(read(first, first, middle, last)).toEqual(['unfinished', opened]);
  expect(read(first, JSON.stringify(opened))).toEqual(['unfinished', opened]);
  expect(read(first, last, middle)).toEqual(['outOfOrder', 'outOfOrder']);
  expect(read('\xA0{}', '{"ev"', '{"ev":"sang"}')).toEqual([
    'outOfOrder',
    'garbled',
    'unknown',
  ]);
});

test('a message may have 8,192 bytes, whole or in parts', () => {
  const ofLength = (length, size) => {
    const bare = {ev: 'opened', c: 3, t: 5, pad: ''};
    const pad = 'x'.repeat(length - JSON.stringify(bare).length);
    return read(...toPackets({...bare, pad}, size))[0];
  };
  for (const size of [182, 9000]) {
    expect([ofLength(8192, size), ofLength(8193, size)]).toEqual([
      {ev: 'opened', c: 3, t: 5},
      'oversized',
    ]);
  }
});

test('each message of the protocol is read whole, and none with a field out of range', () => {
  const opening = {
    c: 7,
    t: 5,
    due: 6,
    refill: true,
    unsure: true,
    forced: true,
    open: true,
    out: -3,
  };
  const slots = {
    'dose3@1801465200': [1, 2, 'done'],
    lock1: [0, 0, false],
    plan2: [1, 1, 7],
    count7: [1, 1, null],
  };
  const cases = [
    [
      {ev: 'opened', ...opening, memory: 'a1'},
      [
        {c: 8},
        {c: 0},
        {t: -1},
        {out: 100_000},
        {out: -100_000},
        {memory: ' a'},
        {memory: 'a '},
      ],
    ],
    [
      {ev: 'status', batt: 100, counts: [0, 1, 2, 3, 4, 5, 99_999]},
      [{batt: 101}, {batt: -1}, {counts: [1]}],
    ],
    [
      {ev: 'paired', serial: 'PB-1', fw: '1.0', features: ['full'], key: '9f'},
      [{serial: 'é1'}, {serial: '1é'}, {fw: ' '}],
    ],
    [{ev: 'welcome', serial: 'PB-1', phone: 1, memory: 'a1'}, [{phone: 'one'}]],
    ...['code', 'wait', 'key'].map(why => [
      {ev: 'denied', why, wait: 30},
      [{why: 'no'}, {wait: -1}],
    ]),
    [
      {ev: 'log', memory: 'a1', openings: [{seq: 2, ...opening}]},
      [{openings: Array(11).fill({seq: 1, ...opening})}],
    ],
    [
      {ev: 'state', n: 1, t: 5, memory: 'a1', kept: 2, acks: {12: 5}, slots},
      [
        ...['a1', '1a'].map(phone => ({acks: {[phone]: 5}})),
        ...['lock8', 'unlock1', 'lock1@'].map(slot => ({
          slots: {[slot]: [0, 0, null]},
        })),
        ...[' a', 'a '].map(value => ({slots: {plan1: [0, 0, value]}})),
      ],
    ],
  ];
  for (const [good, faults] of cases) {
    const texts = [{}, ...faults].map(fault =>
      JSON.stringify({...good, ...fault}),
    );
    expect(read(...texts)).toEqual([good, ...faults.map(() => 'unknown')]);
  }
});
