import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { getServerEnvironment } from '../../dev/serverEnvironment';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../scripts/postgres';
import { REPOSITORY_DIRECTORY, runServerCommand } from '../../scripts/runServerCommand';
import { createTemporaryDirectory } from '../setup/createTemporaryDirectory';
import { waitUntil } from '../waitUntil';

const TEST_REDIS_INDEX = 15;

const DELETE_QUEUE_SCRIPT = `
import sys, redis
client = redis.Redis.from_url(sys.argv[1])
for key in client.scan_iter(sys.argv[2] + ":*"):
    client.delete(key)`;

export interface CatalogService {
  url: string;
  enqueueBuild: () => void;
  stop: () => Promise<void>;
}

const isRunning = ({ exitCode, signalCode }: ChildProcess) => exitCode === null && signalCode === null;

/** Runs gunicorn and a Celery worker on a database, a queue and a data directory of their own. */
export async function startCatalogService(sourceSettings: Record<string, string>): Promise<CatalogService> {
  const environment = getServerEnvironment();
  const name = `studshelf_pipeline_${process.pid}`;
  const settings = {
    ...sourceSettings,
    DATABASE_URL: replaceDatabaseName(environment.DATABASE_URL, name),
    REDIS_URL: Object.assign(new URL(environment.REDIS_URL), { pathname: `/${TEST_REDIS_INDEX}` }).href,
    CELERY_QUEUE: name,
    DATA_DIRECTORY: createTemporaryDirectory(),
    BUNDLE_BASE_URL: '',
    MAIL_SERVER: '',
  };
  const processes: ChildProcess[] = [];

  /** Resolves with the first group of `readyPattern`, once the process has logged it. */
  async function startProcess(command: string[], readyPattern: RegExp): Promise<string> {
    const child = spawn('poetry', ['-C', 'server', 'run', ...command], {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...environment, ...settings },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    processes.push(child);
    let log = '';
    child.stderr.on('data', (chunk) => (log += String(chunk)));
    await waitUntil(() => readyPattern.test(log) || !isRunning(child) || log.includes('Cannot connect'));
    const match = readyPattern.exec(log)?.[1];
    if (!match) throw new Error(`${command[0]} did not start. Check DATABASE_URL and REDIS_URL.\n${log}`);
    return match;
  }

  async function stop(): Promise<void> {
    for (const child of processes) {
      if (isRunning(child) && child.kill()) await once(child, 'exit');
    }
    dropDatabase(settings.DATABASE_URL);
  }

  function deleteQueue(): void {
    const command = ['python', '-c', DELETE_QUEUE_SCRIPT, settings.REDIS_URL, name];
    execFileSync('poetry', ['-C', 'server', 'run', ...command], { cwd: REPOSITORY_DIRECTORY });
  }

  createDatabaseIfMissing(settings.DATABASE_URL);
  try {
    runServerCommand(['db', 'upgrade'], settings, 'pipe');
    const [url] = await Promise.all([
      startProcess(['gunicorn', '--bind=127.0.0.1:0', '--workers=1'], /Listening at: (\S+) /),
      startProcess(
        ['celery', '--app=studshelf_server.worker', 'worker', '--loglevel=INFO', '--without-mingle'],
        /(ready)\./,
      ),
    ]);
    return {
      url,
      stop: () => stop().then(deleteQueue),
      enqueueBuild: () => runServerCommand(['catalog', 'enqueue'], settings, 'pipe'),
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
