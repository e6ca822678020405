import {setTimeout as pause} from 'node:timers/promises';
import {SECOND} from '../../domain/time.js';
import {attemptDelivery} from './attempt.js';
import {claimRecipients, settleRecipients} from './outbox.js';

/**
 * Sends what is queued. Each channel has a lane for first tries and one for
 * retries, and a person takes one place at most, so what hangs holds up little.
 */
export function createCourier(services) {
  const {db, sender, now, log} = services;
  const lanes = Object.entries(sender.places).flatMap(([channel, places]) => [
    {name: channel, channel, isRetry: false, places: places.first},
    {name: `${channel} again`, channel, isRetry: true, places: places.retry},
  ]);
  const underWay = new Map();
  const outcomes = new Map();

  function start(person) {
    const {userId, lane} = person;
    const ended = attemptDelivery(services, person)
      .then(outcome => outcomes.set(userId, outcome))
      .catch(error => log.error({error, userId}, 'a delivery failed'))
      .finally(() => underWay.delete(userId));
    underWay.set(userId, {lane, ended});
  }

  // An outcome is kept until it is stored, so a database fault repeats no message.
  async function settle() {
    const known = [...outcomes.values()];
    if (known.length > 0) await settleRecipients(db, known);
    known.forEach(({userId}) => outcomes.delete(userId));
  }

  const endings = () => [...underWay.values()].map(({ended}) => ended);
  const withRoom = lane => ({
    ...lane,
    room:
      lane.places -
      [...underWay.values()].filter(one => one.lane === lane.name).length,
  });

  return {
    async deliver() {
      await settle();
      const busyIds = [...underWay.keys(), ...outcomes.keys()];
      const people = await claimRecipients(
        db,
        lanes.map(withRoom),
        busyIds,
        now(),
      );
      people.forEach(start);
      if (underWay.size > 0 && outcomes.size === 0) {
        await Promise.race([...endings(), pause(SECOND, null, {ref: false})]);
      }
      return {more: underWay.size + outcomes.size > 0};
    },

    async finish() {
      await Promise.all(endings());
      await settle();
    },
  };
}
