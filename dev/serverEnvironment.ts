import path from 'node:path';

/** The server has no defaults of its own. A variable that is set in the environment overrides its value here. */
const DEVELOPMENT_SETTINGS = {
  DATABASE_URL: 'postgresql+psycopg:///studshelf_dev',
  REDIS_URL: 'redis://127.0.0.1:6379/0',
  SECRET_KEY: 'development-only-secret-key-not-for-production',
  SESSION_COOKIE_SECURE: 'false',
};

export const SAMPLE_SOURCE_DIRECTORY = path.join(__dirname, 'catalog-sample');

export function getServerEnvironment() {
  // Poetry installs no bytecode. Without a cache, each server command spends seconds compiling its imports.
  return { ...DEVELOPMENT_SETTINGS, ...process.env, PYTHONDONTWRITEBYTECODE: '' };
}

/** The admin login that `npm run dev` creates in the development database. */
export const DEVELOPMENT_OPERATOR = { email: 'operator@example.com', password: 'studshelf-development' };
