import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { renderUnicodeCompact } from 'uqr';
import {
  DEVELOPMENT_OPERATOR,
  getServerEnvironment,
  SAMPLE_SOURCE_DIRECTORY,
} from '../../dev/serverEnvironment';
import { createDatabaseIfMissing } from '../postgres';
import { runScript } from '../runScript';
import {
  FLASK_ARGUMENTS,
  getPythonPath,
  runPython,
  runServerCommand,
  SERVER_DIRECTORY,
  type ServerSettings,
} from '../runServerCommand';
import { isSuccessful } from './isSuccessful';
import { getLanAddress, isPortListening, waitForPort } from './network';
import { prepareCatalog } from './prepareCatalog';

const PORTS = { api: 8000, phone: 8081, preview: 8082 };
const LAN_ADDRESS = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanAddress();
const LOCAL_API_URL = `http://localhost:${PORTS.api}`;
const LAN_API_URL = `http://${LAN_ADDRESS}:${PORTS.api}`;

/** Expo needs no account, network or terminal with these. */
const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const PING_REDIS_SOURCE =
  'import os, redis; redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=2).ping()';

async function prepareDatabase(): Promise<void> {
  console.log('Migrating the database…');
  createDatabaseIfMissing(getServerEnvironment().DATABASE_URL);
  runServerCommand(['db', 'upgrade'], {}, 'pipe');
  const operatorArguments = [DEVELOPMENT_OPERATOR.email, '--password', DEVELOPMENT_OPERATOR.password];
  // This fails when the account exists, which then keeps its password.
  await isSuccessful(() => runServerCommand(['operator', 'create', ...operatorArguments], {}, 'ignore'));
}

function listCommands(settings: ServerSettings, isRedisAvailable: boolean): ConcurrentlyCommandInput[] {
  const createServerCommand = (name: string, pythonArguments: string) => ({
    name,
    command: `"${getPythonPath()}" ${pythonArguments}`,
    cwd: SERVER_DIRECTORY,
    env: { ...getServerEnvironment(), ...settings },
  });
  const createExpoCommand = (name: keyof typeof PORTS, options: string, environment: object) => ({
    name,
    command: `expo start --port ${PORTS[name]} ${options}`,
    env: { ...EXPO_SETTINGS, ...environment, ...process.env },
  });
  // Flask's debugger stays off, because the API listens on the LAN.
  const apiArguments = `${FLASK_ARGUMENTS.join(' ')} run --host 0.0.0.0 --port ${PORTS.api} --reload`;
  const workerArguments = '-m celery --quiet -A studshelf_server.worker worker --pool solo';
  return [
    createServerCommand('api', apiArguments),
    ...(isRedisAvailable ? [createServerCommand('worker', workerArguments)] : []),
    createExpoCommand('phone', '--dev-client', {
      EXPO_PUBLIC_API_URL: LAN_API_URL,
      REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS,
    }),
    createExpoCommand('preview', '--web dev/preview', { EXPO_PUBLIC_API_URL: LOCAL_API_URL }),
  ];
}

function printAddresses(settings: ServerSettings, isRedisAvailable: boolean): void {
  const bundlerUrl = `http://${LAN_ADDRESS}:${PORTS.phone}`;
  const lines = [
    renderUnicodeCompact(`exp+studshelf://expo-development-client/?url=${encodeURIComponent(bundlerUrl)}`),
    `Phone    ${bundlerUrl}  (scan the code; install the build once with "npm run ios" or "npm run android")`,
    `Preview  http://localhost:${PORTS.preview}  (add /?demo for a demo collection)`,
    `API      ${LAN_API_URL}/catalog/manifest`,
    `Admin    ${LOCAL_API_URL}/admin/  (${DEVELOPMENT_OPERATOR.email}, password ${DEVELOPMENT_OPERATOR.password})`,
    settings.CATALOG_SOURCE_DIRECTORY === SAMPLE_SOURCE_DIRECTORY &&
      'Catalog  The sample. Its barcodes are listed in dev/catalog-sample/README.md.',
    !isRedisAvailable && 'Worker   Not started, because Redis is unavailable. Start Redis, or set REDIS_URL.',
    'Press Ctrl-C to stop.',
  ];
  console.log(`\n${lines.filter(Boolean).join('\n')}\n`);
}

runScript(async () => {
  for (const port of Object.values(PORTS)) {
    if (await isPortListening(port)) throw new Error(`Port ${port} is in use. Stop the process that has it.`);
  }
  await prepareDatabase();
  const settings = await prepareCatalog();
  const isRedisAvailable = await isSuccessful(() => runPython(['-c', PING_REDIS_SOURCE], {}, 'ignore'));

  const { result } = concurrently(listCommands(settings, isRedisAvailable), {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
    successCondition: 'first',
  });
  void Promise.all(Object.values(PORTS).map(waitForPort)).then(() =>
    printAddresses(settings, isRedisAvailable),
  );
  await result.catch(() => {
    throw new Error('A development process failed. Its output is above.');
  });
});
