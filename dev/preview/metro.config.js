const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const CATALOG_PATH = path.resolve(
  REPOSITORY_DIRECTORY,
  process.env.TEST_CATALOG_PATH ?? 'assets/catalog/catalog.db',
);

function sendCatalog(response) {
  const stats = fs.statSync(CATALOG_PATH, { throwIfNoEntry: false });
  if (!stats) return response.writeHead(404).end();
  response.setHeader('Last-Modified', stats.mtime.toUTCString());
  return fs.createReadStream(CATALOG_PATH).pipe(response);
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [REPOSITORY_DIRECTORY];
config.resolver.blockList = [config.resolver.blockList, /\/server\/\.venv\//].flat();
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  request.url === '/catalog.db' ? sendCatalog(response) : middleware(request, response, next);

module.exports = config;
