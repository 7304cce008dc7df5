import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { runServerCommand } from './runServerCommand';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.ts';

runServerCommand(['openapi', 'export', path.resolve(DOCUMENT_PATH)]);
execFileSync('npx', ['openapi-typescript', DOCUMENT_PATH, '--output', TYPES_PATH], { stdio: 'inherit' });
execFileSync('npx', ['prettier', '--write', TYPES_PATH], { stdio: 'inherit' });
