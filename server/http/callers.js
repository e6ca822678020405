import ipaddr from 'ipaddr.js';

/** Who a network address stands for. One IPv6 customer has a whole /64. */
export function callerAt(address = '') {
  // Some proxies add the caller's port, which differs for each connection.
  const bare = address.replace(/^\[(.*)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!ipaddr.isValid(bare)) return 'unknown';
  const parsed = ipaddr.process(bare);
  return parsed.kind() === 'ipv4'
    ? parsed.toString()
    : parsed.parts.slice(0, 4).join(':');
}
