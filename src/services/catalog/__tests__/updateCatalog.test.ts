import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import {
  buildCatalogBundle,
  buildSetRecord,
  BUNDLE_PATH,
  compressBundle,
} from '../../../../dev/catalog-server/bundleFactory';
import type { ServerBehavior } from '../../../../dev/catalog-server/fakeCatalogServer';
import {
  getActiveCatalogPath,
  listCatalogFiles,
  startTestCatalogServer,
  updateToCatalog,
} from '../../../../test/catalogFixtures';
import { createTestContext, TEST_TIME } from '../../../../test/createTestContext';
import { addSet } from '../../../../test/factories';
import { FAULT_MODES, injectEveryFault } from '../../../../test/faultInjection';
import { createCatalogClient } from '../../../api/catalogClient';
import { isAttachedCatalogIntact } from '../../../database/catalog/catalogFiles';
import { getCatalogInfo } from '../../../database/catalog/catalogReferenceRepository';
import { findCatalogSet } from '../../../database/catalog/catalogSetRepository';
import { findOwnedSet } from '../../../database/ownedSetRepository';
import { listRetireNotices } from '../../../database/retireNoticeRepository';
import type { CatalogFailureReason } from '../../../domain/catalogUpdate';
import { updateCatalog } from '../updateCatalog';

const PREVIOUS_UPDATE = '2026-12-01T00:00:00.000Z';

/** Shorter than the fake server's slow download, and far longer than the pauses within it. */
const SHORT_TIMEOUT_MS = 1_000;

async function connectToServer(behavior: ServerBehavior = 'normal') {
  const server = await startTestCatalogServer();
  server.behavior = behavior;
  const timeoutMs = /Timeout|slow/.test(behavior) ? SHORT_TIMEOUT_MS : undefined;
  const context = {
    ...(await createTestContext()),
    catalogClient: createCatalogClient(server.url, timeoutMs),
  };
  context.fakes.setOnline(true);
  await context.settings.updateSettings({ lastCatalogUpdate: PREVIOUS_UPDATE });
  return { server, context };
}

it.each(['normal', 'rangeIgnored', 'slowDownload'] as const)(
  'installs a new version from a server that is %s',
  async (behavior) => {
    const { context } = await connectToServer(behavior);

    expect(await updateCatalog(context)).toEqual({ status: 'updated' });

    expect(await getCatalogInfo(context.database)).toMatchObject({ setCount: 1 });
    expect(context.settings.getState().lastCatalogUpdate).toBe(TEST_TIME.toISOString());
    expect(listCatalogFiles(context)).toHaveLength(1);
  },
);

it('downloads a large bundle in ranges, with progress that never decreases', async () => {
  const { server, context } = await connectToServer();
  const name = randomBytes(300_000).toString('hex');
  server.bundleBytes = compressBundle(buildCatalogBundle({ sets: [buildSetRecord({ name })] }));
  const fractions: number[] = [];

  expect(await updateCatalog(context, (fraction) => fractions.push(fraction))).toEqual({ status: 'updated' });

  expect(server.requestedPaths.filter((path) => path === BUNDLE_PATH)).toHaveLength(3);
  expect(fractions.length).toBeGreaterThan(3);
  expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].sort((left, right) => left - right));
});

it('skips the download of an unchanged version, and records the check', async () => {
  const { server, context } = await connectToServer();
  await updateCatalog(context);
  server.requestedPaths = [];
  context.fakes.setCurrentTime(new Date('2027-02-01T00:00:00Z'));

  expect(await updateCatalog(context)).toEqual({ status: 'unchanged' });

  expect(server.requestedPaths).toEqual(['/catalog/manifest']);
  expect(context.settings.getState().lastCatalogUpdate).toBe('2027-02-01T00:00:00.000Z');
});

it('downloads an unchanged version again when the stored file is damaged', async () => {
  const { context } = await connectToServer();
  await updateCatalog(context);
  const filePath = await getActiveCatalogPath(context);
  const fileBytes = fs.readFileSync(filePath);
  fs.writeFileSync(filePath, fileBytes.fill(0xff, fileBytes.length - 4_096));

  expect(await updateCatalog(context)).toEqual({ status: 'updated' });

  expect(await isAttachedCatalogIntact(context.database)).toBe(true);
});

it.each<[ServerBehavior, CatalogFailureReason]>([
  ['manifestTimeout', 'timeout'],
  ['manifestStatus500', 'serverError'],
  ['invalidManifest', 'serverError'],
  ['bundleTimeout', 'timeout'],
  ['bundleStatus500', 'serverError'],
  ['connectionReset', 'unreachable'],
  ['badHash', 'corrupt'],
  ['corruptFile', 'corrupt'],
  ['oversizedFile', 'tooLarge'],
])('after %s, reports %s and keeps the catalog and lastCatalogUpdate', async (behavior, reason) => {
  const { context } = await connectToServer(behavior);
  const previousInfo = await getCatalogInfo(context.database);

  expect(await updateCatalog(context)).toEqual({ status: 'failed', reason });

  expect(await getCatalogInfo(context.database)).toEqual(previousInfo);
  expect(context.settings.getState().lastCatalogUpdate).toBe(PREVIOUS_UPDATE);
  expect(listCatalogFiles(context)).toHaveLength(1);
});

it('reports a server that refuses the connection as unreachable', async () => {
  const { server, context } = await connectToServer();
  await server.close();

  expect(await updateCatalog(context)).toEqual({ status: 'failed', reason: 'unreachable' });
});

it.each([undefined, '', 'not a URL'])('reports the API address %j as unreachable', async (apiUrl) => {
  const context = { ...(await createTestContext()), catalogClient: createCatalogClient(apiUrl) };
  context.fakes.setOnline(true);

  expect(await updateCatalog(context)).toEqual({ status: 'failed', reason: 'unreachable' });
});

it('sends no request while offline', async () => {
  const { server, context } = await connectToServer();
  context.fakes.setOnline(false);

  expect(await updateCatalog(context)).toEqual({ status: 'failed', reason: 'offline' });

  expect(server.requestedPaths).toEqual([]);
});

it('keeps a write that the user makes during the update', async () => {
  const { context } = await connectToServer();
  const writes: ReturnType<typeof addSet>[] = [];

  await updateCatalog(context, () => writes.push(addSet(context, '10281-1')));

  const ownedSets = await Promise.all(writes);
  expect(ownedSets).not.toHaveLength(0);
  for (const { id } of ownedSets) expect(await findOwnedSet(context.database, id)).not.toBeNull();
});

it.each(FAULT_MODES)('is atomic when any storage call fails (%s)', async (mode) => {
  const record = buildSetRecord({ name: 'Renamed', retireDate: '2027-12-31' });
  const outcomes = new Set<string | undefined>();

  await injectEveryFault(mode, {
    prepare: (context) => addSet(context, '10281-1', { buildState: 'wanted' }),
    perform: (context) => updateToCatalog(context, { sets: [record] }),
    async verify(context, { id }) {
      const name = (await findCatalogSet(context.database, '10281-1'))?.name;
      const isUpdated = name === record.name;
      outcomes.add(name);
      expect(await findOwnedSet(context.database, id)).toMatchObject({ name });
      expect(await listRetireNotices(context.database)).toHaveLength(isUpdated ? 1 : 0);
      expect(isUpdated || context.settings.getState().lastCatalogUpdate === null).toBe(true);
      expect(listCatalogFiles(context)).toHaveLength(1);
    },
  });

  expect([...outcomes]).toEqual(['Bonsai Tree', 'Renamed']);
});

it('keeps the old catalog attached when the switch fails', async () => {
  const context = await createTestContext();
  await addSet(context, '10281-1');
  await context.database.execute(
    "CREATE TRIGGER reject_update BEFORE UPDATE ON owned_sets BEGIN SELECT raise(ABORT, 'Rejected.'); END",
  );

  const result = await updateToCatalog(context, { sets: [buildSetRecord({ name: 'Renamed' })] });

  expect(result).toEqual({ status: 'failed', reason: 'storage' });
  expect(await findCatalogSet(context.database, '10281-1')).toMatchObject({ name: 'Bonsai Tree' });
});
