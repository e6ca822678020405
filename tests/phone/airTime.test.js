import {test} from 'node:test';
import {expect} from 'expect';
import {boxToProgram} from './airTime.js';

test('programming seven lids takes at most 40 packets', async () => {
  const {box, program} = await boxToProgram();
  const {writes, notifications} = await program();
  expect(
    box.data.compartments.map(({locked, count}) => locked && count),
  ).toEqual([56, 120, 42, 56, 56, 60, 8]);
  expect(writes + notifications).toBeLessThanOrEqual(40);
});

test('reconnecting to an unchanged box takes at most 4 writes', async () => {
  const {rose, program, reconnect} = await boxToProgram();
  await program();
  const {writes} = await reconnect();
  expect(rose.senior.box.state.get().isConnected).toBe(true);
  expect(writes).toBeLessThanOrEqual(4);
});
