import {changeBox} from './compartments.js';

// The phones that hold a key to the box, by an id made from that key.

const pairedPhones = ({box, members}) =>
  Object.values(box.phones).filter(
    ({userId, hasLeft}) => !hasLeft && members[userId],
  );

/** False while it is not known, as for a box that only the API has named. */
export const hasNoPhone = household =>
  Object.keys(household.box.phones).length > 0 &&
  pairedPhones(household).length === 0;

export const isListed = ({phones}, phoneId) =>
  phones[phoneId]?.hasLeft === false;

const MOST_KEPT = 16;

const leaving = (phones, test) =>
  Object.fromEntries(
    Object.entries(phones).map(([id, phone]) => [
      id,
      test(phone, id) ? {...phone, hasLeft: true} : phone,
    ]),
  );

/** With `forgot`, the box has a new memory; numbers that start again mean a factory reset. */
export function listPhone(
  household,
  {phoneId, number},
  forgot,
  {actorId: userId},
) {
  const {phones} = household.box;
  if (!phoneId || isListed(household.box, phoneId)) return household;
  const isRestart =
    forgot &&
    !phones[phoneId] &&
    Object.values(phones).some(one => one.number >= number);
  const others = Object.entries(leaving(phones, () => isRestart))
    .sort(([, a], [, b]) => b.hasLeft - a.hasLeft)
    .slice(-MOST_KEPT);
  const phone = {
    userId,
    number,
    hasLeft: false,
    readRev: phones[phoneId]?.readRev ?? 0,
  };
  return changeBox(household, {
    phones: {...Object.fromEntries(others), [phoneId]: phone},
  });
}

export function unpairPhone(household, {serial, phoneId}) {
  const {box} = household;
  if (box?.id !== serial) return household;
  return changeBox(household, {
    phones: leaving(box.phones, (phone, id) => id === phoneId),
  });
}

/** The box no longer knows this phone's key, so it knows nobody's and holds nothing. */
export function noteFactoryReset(
  household,
  {serial, phoneId},
  {at, actorId: userId},
) {
  const {box} = household;
  const isOldNews = box?.phones[phoneId]?.hasLeft || box?.lastSyncAt > at;
  if (box?.id !== serial || isOldNews)
    return unpairPhone(household, {serial, phoneId});
  const phones = {[phoneId]: {userId, number: 0, readRev: 0}, ...box.phones};
  return changeBox(household, {
    phones: leaving(phones, () => true),
    held: {},
    resetAt: at,
    isBlank: true,
  });
}

export function noteRead(household, phoneId, {rev}) {
  const {phones} = household.box;
  if (!phones[phoneId]) return household;
  const readRev = Math.max(phones[phoneId].readRev + 1, rev);
  return changeBox(household, {
    phones: {...phones, [phoneId]: {...phones[phoneId], readRev}},
  });
}

/**
 * Whether the household has every opening that any phone took from the box. `acks`
 * is how far each has read, by its number. An older box does not say.
 */
export const hasEveryOpening = (household, acks) =>
  acks
    ? Object.entries(acks).every(([number, rev]) =>
        Object.values(household.box.phones).some(
          phone => phone.number === Number(number) && phone.readRev >= rev,
        ),
      )
    : pairedPhones(household).length <= 1;
