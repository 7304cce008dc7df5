import { createCatalogClient } from '../../api/catalogClient';
import { createTelemetryClient } from '../../api/telemetryClient';
import type { Services } from '../Services';
import { createArchiveAdapter } from './archiveAdapter';
import { createBundledCatalogAdapter } from './bundledCatalogAdapter';
import { createCameraAdapter } from './cameraAdapter';
import { createCryptoAdapter } from './cryptoAdapter';
import { createDatePickerAdapter } from './datePickerAdapter';
import { createDeviceAdapter } from './deviceAdapter';
import { createDocumentPickerAdapter } from './documentPickerAdapter';
import { createFileStoreAdapter } from './fileStoreAdapter';
import { createHapticsAdapter } from './hapticsAdapter';
import { createImageProcessorAdapter } from './imageProcessorAdapter';
import { createLinksAdapter } from './linksAdapter';
import { createNoticeAdapter } from './noticeAdapter';
import { createPermissionsAdapter } from './permissionsAdapter';
import { createPhotoPickerAdapter } from './photoPickerAdapter';
import { createPrintingAdapter } from './printingAdapter';
import { createSettingsStorageAdapter } from './settingsStorageAdapter';
import { createSharingAdapter } from './sharingAdapter';
import { createSqliteAdapter } from './sqliteAdapter';
import { createViewCaptureAdapter } from './viewCaptureAdapter';

export function createNativeServices(catalogAssetId: number, apiUrl: string | undefined): Services {
  const device = createDeviceAdapter();
  const files = createFileStoreAdapter();
  return {
    ...createCryptoAdapter(),
    sqlite: createSqliteAdapter(),
    bundledCatalog: createBundledCatalogAdapter(catalogAssetId),
    settingsStorage: createSettingsStorageAdapter(),
    files,
    archive: createArchiveAdapter(files),
    documentPicker: createDocumentPickerAdapter(),
    permissions: createPermissionsAdapter(),
    scanner: createCameraAdapter(),
    photoPicker: createPhotoPickerAdapter(),
    imageProcessor: createImageProcessorAdapter(files),
    datePicker: createDatePickerAdapter(),
    sharing: createSharingAdapter(),
    printing: createPrintingAdapter(),
    viewCapture: createViewCaptureAdapter(),
    device,
    links: createLinksAdapter(),
    haptics: createHapticsAdapter(),
    noticeService: createNoticeAdapter(),
    catalogClient: createCatalogClient(apiUrl),
    telemetry: createTelemetryClient(apiUrl, device.appVersion),
    getCurrentTime: () => new Date(),
    getRandomNumber: Math.random,
  };
}
