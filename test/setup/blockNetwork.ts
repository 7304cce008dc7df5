import { Socket } from 'node:net';
import { isLoopbackHost } from './isLoopbackHost';

type Connect = (this: Socket, ...connectArguments: unknown[]) => Socket;

// Every client in Node, fetch included, connects through this method.
const socketPrototype = Socket.prototype as unknown as { connect: Connect };
const originalConnect = socketPrototype.connect;

/** `connect` takes `(options)`, `(port, host)` or, from Node itself, `([options, listener])`. */
function getHost(connectArguments: unknown[]): string {
  const [optionsOrPort, host] = connectArguments.flat();
  return (optionsOrPort as { host?: string }).host ?? (typeof host === 'string' ? host : 'localhost');
}

socketPrototype.connect = function connectToLoopback(...connectArguments) {
  const host = getHost(connectArguments);
  if (!isLoopbackHost(host)) throw new Error(`Tests may connect only to loopback, not to ${host}.`);
  return originalConnect.apply(this, connectArguments);
};

// Test files in one worker share Node's core modules.
afterAll(() => {
  socketPrototype.connect = originalConnect;
});
