import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the client's IPv4 address, or its IPv6 /64 network, since one subscriber holds a whole /64. */
export function getClientAddress(request: Request): string {
  if (!request.ip || !ipaddr.isValid(request.ip)) return 'unknown';
  const address = ipaddr.process(request.ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
