import fs from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runScript } from '../../scripts/runScript';
import { SERVER_BEHAVIORS, startFakeCatalogServer } from './fakeCatalogServer';

async function runFakeCatalogServer(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8001' },
      behavior: { type: 'string', default: 'normal' },
      bundle: { type: 'string' },
    },
  });
  const { data: behavior } = z.enum(SERVER_BEHAVIORS).safeParse(values.behavior);
  if (!behavior) throw new Error(`--behavior must be one of: ${SERVER_BEHAVIORS.join(', ')}.`);
  const bundleBytes = values.bundle === undefined ? undefined : fs.readFileSync(values.bundle);

  const server = await startFakeCatalogServer(Number(values.port));
  server.behavior = behavior;
  if (bundleBytes) server.bundleBytes = bundleBytes;
  console.log(`Fake catalog server (${behavior}) at ${server.url}`);
}

runScript(runFakeCatalogServer);
