// The box's side of packet splitting, written from docs/box-protocol.md.

const LIMIT = 8192;

const LARGEST_PACKET = 512;

export function split(message, room) {
  const size = Math.min(room, LARGEST_PACKET);
  const bytes = [...JSON.stringify(message)].map(char => char.charCodeAt(0));
  if (bytes.length <= size) return [Uint8Array.from(bytes)];
  const packets = [];
  while (bytes.length > 0) {
    const body = bytes.splice(0, size - 1);
    const first = packets.length === 0 ? 64 : 0;
    const last = bytes.length === 0 ? 32 : 0;
    packets.push(
      Uint8Array.of(128 + first + last + (packets.length % 32), ...body),
    );
  }
  return packets;
}

function parse(bytes) {
  try {
    return JSON.parse(String.fromCharCode(...bytes));
  } catch {
    return null;
  }
}

/** Returns a function that takes a packet, and gives a message once it has one. */
export function createJoiner() {
  let parts = [];
  return ([header, ...body]) => {
    if (header < 128 || header & 64) parts = [];
    if (header < 128) return parse([header, ...body]);
    const follows = parts.length > 0 && header % 32 === parts.length % 32;
    if (!follows && !(header & 64)) {
      parts = [];
      return null;
    }
    parts.push(body);
    const bytes = parts.flat();
    if (header & 32 || bytes.length > LIMIT) parts = [];
    return header & 32 && bytes.length <= LIMIT ? parse(bytes) : null;
  };
}
