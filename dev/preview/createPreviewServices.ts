import packageJson from '../../package.json';
import { createCatalogClient } from '../../src/api/catalogClient';
import { createTelemetryClient } from '../../src/api/telemetryClient';
import type { Services } from '../../src/platform/Services';
import { createCryptoAdapter } from '../../src/platform/adapters/cryptoAdapter';
import { createSettingsStorageAdapter } from '../../src/platform/adapters/settingsStorageAdapter';
import { createSqliteAdapter } from '../../src/platform/adapters/sqliteAdapter';
import type { Device } from '../../src/platform/device';
import { createFakeHaptics } from '../fakes/FakeHaptics';
import { createFakeLinks } from '../fakes/FakeLinks';
import { createFakeNoticeService } from '../fakes/FakeNoticeService';
import { createFakePermissions } from '../fakes/FakePermissions';
import { createFakeArchive } from '../fakes/archive/createFakeArchive';
import { BrokenScanner } from './fakes/BrokenScanner';
import { DateInput } from './fakes/DateInput';
import { TypedCodeScanner } from './fakes/TypedCodeScanner';
import { createBrowserFileStore } from './fakes/browserFileStore';
import { createBrowserImageProcessor } from './fakes/browserImageProcessor';
import { createBrowserPrinting, createBrowserSharing, createBrowserViewCapture } from './fakes/browserOutput';
import { createBrowserDocumentPicker, createBrowserPhotoPicker } from './fakes/browserPickers';
import { fetchBundledCatalog } from './fakes/fetchBundledCatalog';
import type { PreviewOptions } from './previewOptions';

function createBrowserDevice({ language = navigator.language, offline }: PreviewOptions): Device {
  const { language: languageCode, region } = new Intl.Locale(language).maximize();
  return {
    appVersion: packageJson.version,
    getLocale: () => ({
      languageCodes: [languageCode],
      regionCode: region ?? null,
      currencyCode: languageCode === 'en' ? 'USD' : 'EUR',
    }),
    isOnline: async () => navigator.onLine && !offline,
    // The end-to-end tests wait for this attribute.
    setThemeMode: (themeMode) =>
      (document.documentElement.style.colorScheme = themeMode === 'system' ? 'light dark' : themeMode),
    hideSplashScreen: () => document.body.setAttribute('data-started', ''),
  };
}

export async function createPreviewServices(options: PreviewOptions): Promise<Services> {
  const apiUrl = options.api ?? process.env.EXPO_PUBLIC_API_URL;
  const clockOffsetMs = options.now ? Date.parse(options.now) - Date.now() : 0;
  const files = createBrowserFileStore();
  const permissions = createFakePermissions();
  if (options.camera === 'denied') permissions.answers.camera = 'denied';
  if (options.notifications === 'denied') permissions.statuses.notifications = 'denied';
  const links = createFakeLinks();
  links.initialUrl = options.link ?? null;

  return {
    ...createCryptoAdapter(),
    sqlite: createSqliteAdapter(),
    bundledCatalog: await fetchBundledCatalog(),
    settingsStorage: createSettingsStorageAdapter(),
    files,
    archive: createFakeArchive(files),
    documentPicker: createBrowserDocumentPicker(files),
    permissions,
    scanner: { CameraScanner: options.camera === 'broken' ? BrokenScanner : TypedCodeScanner },
    photoPicker: createBrowserPhotoPicker(files),
    imageProcessor: createBrowserImageProcessor(files),
    datePicker: { presentation: 'inline', Calendar: DateInput },
    sharing: createBrowserSharing(),
    printing: createBrowserPrinting(files),
    viewCapture: createBrowserViewCapture(files),
    device: createBrowserDevice(options),
    links: { ...links, openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
    haptics: createFakeHaptics(),
    noticeService: createFakeNoticeService(permissions),
    catalogClient: createCatalogClient(apiUrl),
    telemetry: createTelemetryClient(apiUrl, packageJson.version),
    getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
    getRandomNumber: Math.random,
  };
}
