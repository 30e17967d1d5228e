import { networkInterfaces } from 'node:os';

// Containers, virtual machines and VPNs, which a phone on the same Wi-Fi cannot reach.
const VIRTUAL_INTERFACE = /^(br-|bridge|docker|tailscale|tap|tun|utun|vboxnet|veth|virbr|vmnet|wg)/;

/** Returns `LAN_ADDRESS`, or this computer's IPv4 address on the local network if it has one. */
export function findLanAddress(): string | undefined {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_ADDRESS ?? lanInterface?.address;
}
