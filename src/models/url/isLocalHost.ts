import ipaddr from 'ipaddr.js';

const LOCAL_NAME_PATTERN = /(^|\.)localhost\.?$|\.local\.?$/;
const LOCAL_ADDRESS_RANGES = ['loopback', 'private', 'uniqueLocal'];

/** True for a loopback, private-range or `.local` host. `hostname` is as `URL` normalizes it. */
export function isLocalHost(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(address)
    ? LOCAL_ADDRESS_RANGES.includes(ipaddr.process(address).range())
    : LOCAL_NAME_PATTERN.test(hostname);
}
