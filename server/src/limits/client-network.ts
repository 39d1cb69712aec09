import ipaddr from 'ipaddr.js';

/** Returns what rate limits count a client by: its IPv4 address, or the /64 that an IPv6 client owns. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
