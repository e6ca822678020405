import {timingSafeEqual} from 'node:crypto';

// A seal shows that this server gave something out. The secret is in every
// backup, so a restored server can take back from a phone what it has lost,
// and nothing that the phone made up.

// Neither the database nor a phone need keep the order of keys.
const inOrder = (key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

const sealOf = (secret, ...parts) =>
  secret.hash('seal', JSON.stringify(parts, inOrder)).slice(0, 32);

export const sealOfRecord = (secret, seniorId, {kind, id, version, data}) =>
  sealOf(secret, 'record', seniorId, kind, id, version, data);

export const sealOfVersion = (secret, seniorId, userId, version) =>
  sealOf(secret, 'version', seniorId, userId, version);

export const sealOfUser = (secret, user) => sealOf(secret, 'user', user);

export const isSameSeal = (a, b) =>
  timingSafeEqual(Buffer.from(a, 'hex'), Buffer.from(b, 'hex'));
