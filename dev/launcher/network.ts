import type { NetworkInterfaceInfo } from 'node:os';
import { ConfigurationError } from '@buriti/server/config/settings';
import getPort, { portNumbers } from 'get-port';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const PORT_RANGE_SIZE = 20;
const PRIVATE_IPV4_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;
const VIRTUAL_INTERFACE_NAME =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vboxnet|virtualbox|u?tun|tap|wg)/i;

type InterfaceAddress = Pick<NetworkInterfaceInfo, 'address'>;

/** Tries the ports after `preferredPort` in order, so that an origin and its browser storage stay stable. */
export function findFreePort(preferredPort: number): Promise<number> {
  return getPort({ port: portNumbers(preferredPort, preferredPort + PORT_RANGE_SIZE) });
}

/** Selects the first private IPv4 address that belongs to no container bridge, virtual machine or VPN. */
export function selectLanAddress(interfaces: NodeJS.Dict<InterfaceAddress[]>): string {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ address }) => PRIVATE_IPV4_ADDRESS.test(address));
  if (!lanInterface) {
    throw new ConfigurationError("--lan found no private IPv4 address. Connect to the phone's network.");
  }
  return lanInterface.address;
}
