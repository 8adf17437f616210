import { findLanAddress } from './lan-address';

const loopback = [{ address: '127.0.0.1', family: 'IPv4' as const, internal: true }];
const createInterface = (address: string) => [
  { address, family: 'IPv4' as const, internal: false },
];

test('skips loopback, container, VPN and link-local addresses', () => {
  const interfaces = {
    lo: loopback,
    docker0: createInterface('172.17.0.1'),
    utun3: createInterface('100.64.0.2'),
    eth0: createInterface('169.254.3.4'),
    wlan0: createInterface('192.168.1.20'),
  };

  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

test('returns undefined without a network', () => {
  expect(findLanAddress({ lo: loopback })).toBeUndefined();
});
