import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Prefers 192.168.0.0/16, because VPNs and container bridges tend to use the other private ranges. */
export function getLanAddress(): string {
  const addresses = Object.values(os.networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? '127.0.0.1';
}

export async function isPortListening(port: number): Promise<boolean> {
  const socket = net.connect(port, '127.0.0.1');
  const isListening = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isListening;
}

/** The wait does not keep the process alive. */
export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortListening(port))) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
}
