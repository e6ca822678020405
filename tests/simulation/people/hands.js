import {SECOND} from '../judge/calendar.js';
import {medicineIn} from '../judge/story.js';

export const lidHolding = ({lids}, medicineId) =>
  Number(Object.keys(lids).find(lid => lids[lid] === medicineId));

/**
 * Opens a lid, takes `pills` out (or puts them in), and closes it. Resolves to the
 * opening, or to nothing if the lid is locked. `swallowed` is what was meant by it.
 */
export async function openLid(world, lid, pills, {force, swallowed} = {}) {
  const {box, judge, dice, model} = world;
  const wasLocked = box.isLocked(lid);
  if (wasLocked && !force) return undefined;
  const medicineId = world.lids[lid];
  const wasForRefill = box.isRefilling(lid);
  const boxDue = wasForRefill
    ? undefined
    : box.dueNow(lid) * SECOND || undefined;
  const memory = judge.memory.lids[lid];
  // A box senses whole pieces, so half a pill may or may not show.
  const pieces = Math.floor(pills + (dice.chance(0.5) ? 0.5 : 0));
  const opening = judge.hearsay.noteOpening({
    ...{lid, medicineId, boxDue, wasForRefill, swallowed},
    boxAt: box.time * SECOND,
    wasForced: wasLocked && ['full', 'counts'].includes(model),
    wasAsNeeded:
      !wasForRefill &&
      memory.plan &&
      medicineIn(memory.plan.story, lid)?.asNeeded,
    isLive: model === 'basic',
    sensed: model === 'counts' ? pieces : undefined,
  });
  memory.openings.push(opening);
  world.trace?.('opens', lid, medicineId, pills, opening.id);
  const {near} = world;
  const troubles = near?.room.troubles;
  const wasConnected = near?.senior?.box.state.get().isConnected;
  box.openLid(lid, {force});
  if (dice.chance(0.3)) await near?.syncBox();
  box.movePills(lid, -pieces);
  if (medicineId) world.pills[medicineId] -= pills;
  box.closeLid(lid);
  await near?.syncBox();
  const wasHeard = wasConnected && near.app && near.room.troubles === troubles;
  // A box with no owner erases its openings when it is paired.
  if ((model === 'basic' && !wasHeard) || !box.data.owner)
    opening.wasLost = true;
  if (near && !wasHeard) judge.seeContact(near, true);
  world.clock.advance(2 * SECOND);
  return opening;
}
