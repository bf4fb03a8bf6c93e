import { startHttpServer } from '@buriti/server/httpServer';
import { clearLockedPorts } from 'get-port';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findFreePort, LOOPBACK_ADDRESS, selectLanAddress } from './network';

describe('selectLanAddress', () => {
  it.each(['192.168.0.14', '10.0.0.7', '172.20.10.2'])('selects the private address %s', (address) => {
    const interfaces = { lo: [{ address: '127.0.0.1' }], en0: [{ address: 'fe80::1' }, { address }] };
    expect(selectLanAddress(interfaces)).toBe(address);
  });

  it.each(['docker0', 'br-5c1f', 'utun3', 'vEthernet (WSL)'])('skips the virtual interface %s', (name) => {
    const interfaces = { [name]: [{ address: '172.17.0.1' }], wlan0: [{ address: '192.168.0.14' }] };
    expect(selectLanAddress(interfaces)).toBe('192.168.0.14');
  });

  it('refuses a public address', () => {
    expect(() => selectLanAddress({ eth0: [{ address: '203.0.113.9' }] })).toThrow('no private IPv4 address');
  });
});

describe('findFreePort', () => {
  it('skips a port that is in use', async () => {
    const server = await startHttpServer(
      (_request, response) => response.end(),
      LOOPBACK_ADDRESS,
      await findFreePort(24_000),
    );
    onTestFinished(() => server.close(0));
    clearLockedPorts();
    expect(await findFreePort(server.port)).not.toBe(server.port);
  });
});
