import ipaddr from 'ipaddr.js';

/** One household or phone holds a whole IPv6 /64. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
