import type { NetworkInterfaceInfo } from 'node:os';

const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet|wg)/i;
const LINK_LOCAL_PREFIX = '169.254.';

/** Returns the IPv4 address at which a phone on the same network reaches this computer. */
export function findLanAddress(
  interfaces: NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal'>[]>,
): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(
      ({ address, family, internal }) =>
        family === 'IPv4' && !internal && !address.startsWith(LINK_LOCAL_PREFIX),
    )?.address;
}
