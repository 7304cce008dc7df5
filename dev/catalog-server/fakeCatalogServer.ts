import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildCatalogBundle, buildManifest, BUNDLE_PATH, compressBundle } from './bundleFactory';

export const SERVER_BEHAVIORS = [
  'normal',
  'manifestTimeout',
  'manifestStatus500',
  'invalidManifest',
  'bundleTimeout',
  'bundleStatus500',
  'connectionReset',
  'badHash',
  'corruptFile',
  'oversizedFile',
  'slowDownload',
  'rangeIgnored',
] as const;
export type ServerBehavior = (typeof SERVER_BEHAVIORS)[number];

export interface FakeCatalogServer {
  url: string;
  /** `behavior` and `bundleBytes` may be reassigned while the server runs. */
  behavior: ServerBehavior;
  bundleBytes: Uint8Array;
  requestedPaths: string[];
  telemetryMessages: unknown[];
  close: () => Promise<void>;
}

const SLOW_CHUNK_COUNT = 30;
const SLOW_CHUNK_INTERVAL_MS = 50;

/** A corrupt file has a matching hash, so that it reaches the installer. */
function getServedBytes({ behavior, bundleBytes }: FakeCatalogServer): Uint8Array {
  return behavior === 'corruptFile' ? bundleBytes.subarray(0, bundleBytes.length / 2) : bundleBytes;
}

function sendManifest(server: FakeCatalogServer, response: ServerResponse): void {
  const manifest = buildManifest(getServedBytes(server), new Date());
  if (server.behavior === 'badHash') manifest.sha256 = '0'.repeat(64);
  if (server.behavior === 'manifestTimeout') return;
  if (server.behavior === 'manifestStatus500') response.writeHead(500).end();
  else if (server.behavior === 'invalidManifest') response.end('<html>Sign in to use this network</html>');
  else response.setHeader('Content-Type', 'application/json').end(JSON.stringify(manifest));
}

async function sendSlowly(response: ServerResponse, bytes: Uint8Array): Promise<void> {
  const chunkLength = Math.ceil(bytes.length / SLOW_CHUNK_COUNT);
  for (let start = 0; start < bytes.length; start += chunkLength) {
    response.write(bytes.subarray(start, start + chunkLength));
    await sleep(SLOW_CHUNK_INTERVAL_MS);
  }
  response.end();
}

async function sendBundle(server: FakeCatalogServer, request: IncomingMessage, response: ServerResponse) {
  const { behavior } = server;
  if (behavior === 'bundleStatus500') return void response.writeHead(500).end();
  let body = getServedBytes(server);
  const range = /^bytes=(\d+)-(\d+)$/.exec(request.headers.range ?? '');
  if (range && behavior !== 'rangeIgnored') {
    const start = Number(range[1]);
    const totalBytes = behavior === 'oversizedFile' ? 1e9 : body.length;
    body = body.subarray(start, Number(range[2]) + 1);
    response.statusCode = 206;
    response.setHeader('Content-Range', `bytes ${start}-${start + body.length - 1}/${totalBytes}`);
  }
  response.setHeader('Content-Type', 'application/gzip').setHeader('Content-Length', body.length);

  if (behavior === 'bundleTimeout') response.write(body.subarray(0, 1));
  else if (behavior === 'connectionReset') response.write(body.subarray(0, 1), () => response.destroy());
  else if (behavior === 'slowDownload') await sendSlowly(response, body);
  else response.end(body);
}

async function handleRequest(server: FakeCatalogServer, request: IncomingMessage, response: ServerResponse) {
  for (const name of ['Allow-Origin', 'Allow-Headers', 'Expose-Headers']) {
    response.setHeader(`Access-Control-${name}`, '*');
  }
  if (request.method === 'OPTIONS') return void response.writeHead(204).end();
  server.requestedPaths.push(request.url ?? '');
  if (request.url === '/catalog/manifest') return sendManifest(server, response);
  if (request.url === BUNDLE_PATH) return sendBundle(server, request, response);
  if (request.url !== '/telemetry') return void response.writeHead(404).end();
  server.telemetryMessages.push(await json(request));
  response.writeHead(204).end();
}

/** Listens on loopback. The default `port` selects a free one. */
export async function startFakeCatalogServer(port = 0): Promise<FakeCatalogServer> {
  const httpServer = createServer().listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  const server: FakeCatalogServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    behavior: 'normal',
    bundleBytes: compressBundle(buildCatalogBundle()),
    requestedPaths: [],
    telemetryMessages: [],
    close() {
      httpServer.closeAllConnections();
      return new Promise((resolve) => httpServer.close(() => resolve()));
    },
  };
  httpServer.on('request', (request, response) => {
    handleRequest(server, request, response).catch(() => response.writeHead(400).end());
  });
  return server;
}
