import ipaddr from 'ipaddr.js';

/** What one caller is taken to control: an IPv4 address, or the /48 of an IPv6 address. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 6).join('.');
}
