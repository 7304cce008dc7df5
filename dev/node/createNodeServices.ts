import { createHash, getRandomValues } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { v7 as createUuid } from 'uuid';
import type { Services } from '../../src/platform/Services';
import type { DeviceLocale, KeyValueStorage } from '../../src/platform/device';
import type { FileStore } from '../../src/platform/files';
import type { CatalogClient } from '../../src/platform/server';
import type { BundledCatalog, SqliteDriver } from '../../src/platform/sqlite';
import { createFakeHaptics } from '../fakes/FakeHaptics';
import { createFakeLinks } from '../fakes/FakeLinks';
import { createFakeNoticeService } from '../fakes/FakeNoticeService';
import { createFakePermissions } from '../fakes/FakePermissions';
import { createFakeTelemetry } from '../fakes/FakeTelemetry';
import { createFakeArchive } from '../fakes/archive/createFakeArchive';
import { createSeededRandom } from '../fakes/createSeededRandom';
import { createFakeDatePicker, createFakeScanner } from '../fakes/headlessComponents';
import { createNodeFileStore } from './createNodeFileStore';
import { createNodeSqliteDriver } from './createNodeSqliteDriver';
import {
  createFakeImageProcessor,
  createFakePrinting,
  createFakeSharing,
  createFakeViewCapture,
} from './nodeOutput';
import { createFakeDocumentPicker, createFakePhotoPicker } from './nodePickers';

export interface NodeServicesOptions {
  /** Holds all persistent state, so a second call with the same directory is a relaunch. */
  directory: string;
  /** The database that serves as the bundled catalog. */
  catalogPath: string;
  /** The clock stays at this time until `setCurrentTime`. Without it, the system clock runs. */
  now?: Date;
  locale?: Partial<DeviceLocale>;
}

/** A `Services` whose fakes a test can inspect and control. It starts offline. */
export type FakeServices = ReturnType<typeof createNodeServices>;

const DEFAULT_LOCALE: DeviceLocale = { languageCodes: ['en'], regionCode: 'US', currencyCode: 'USD' };

function calculateSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function createBundledCatalog(sqlite: SqliteDriver, catalogPath: string): BundledCatalog {
  return {
    contentHash: calculateSha256(fs.readFileSync(catalogPath)).slice(0, 32),
    copyToDatabase: async (fileName) => fs.copyFileSync(catalogPath, sqlite.getDatabasePath(fileName)),
  };
}

function createSettingsStorage(files: FileStore): KeyValueStorage {
  const getUri = (key: string) => new URL(`../settings/${key}`, files.documentDirectoryUri).href;
  return {
    getItem: async (key) => ((await files.getInfo(getUri(key))) ? files.readText(getUri(key)) : null),
    setItem: (key, value) => files.write(getUri(key), value),
  };
}

function createUnreachableCatalogClient(): CatalogClient {
  const rejectRequest = () => Promise.reject(new Error('No catalog server is configured.'));
  return { fetchManifest: rejectRequest, downloadBundle: rejectRequest };
}

export function createNodeServices({ directory, catalogPath, now, locale }: NodeServicesOptions) {
  const sqlite = createNodeSqliteDriver(path.join(directory, 'databases'));
  const files = createNodeFileStore(directory);
  const permissions = createFakePermissions();
  let fixedTime = now;
  let isOnline = false;

  const device = {
    appVersion: '1.0.0',
    isSplashScreenVisible: true,
    getLocale: () => ({ ...DEFAULT_LOCALE, ...locale }),
    isOnline: async () => isOnline,
    setThemeMode: () => undefined,
    hideSplashScreen: () => void (device.isSplashScreenVisible = false),
  };

  const services = {
    sqlite,
    bundledCatalog: createBundledCatalog(sqlite, catalogPath),
    settingsStorage: createSettingsStorage(files),
    files,
    archive: createFakeArchive(files),
    documentPicker: createFakeDocumentPicker(files, path.join(directory, 'saved')),
    permissions,
    scanner: createFakeScanner(),
    photoPicker: createFakePhotoPicker(files),
    imageProcessor: createFakeImageProcessor(files),
    datePicker: createFakeDatePicker(),
    sharing: createFakeSharing(files),
    printing: createFakePrinting(files),
    viewCapture: createFakeViewCapture(files),
    device,
    links: createFakeLinks(),
    haptics: createFakeHaptics(),
    noticeService: createFakeNoticeService(permissions),
    catalogClient: createUnreachableCatalogClient(),
    telemetry: createFakeTelemetry(),
    getCurrentTime: () => new Date(fixedTime ?? Date.now()),
    getRandomNumber: createSeededRandom(1),
    createId: (): string => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    calculateSha256: async (bytes: Uint8Array) => calculateSha256(bytes),
  } satisfies Services;

  return {
    ...services,
    setOnline: (value: boolean): void => void (isOnline = value),
    setCurrentTime: (time: Date): void => void (fixedTime = time),
  };
}
