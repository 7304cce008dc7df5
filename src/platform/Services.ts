import type { DatePicker, Device, Haptics, KeyValueStorage, Links, NoticeService } from './device';
import type { Archive, DocumentPicker, FileStore } from './files';
import type { ImageProcessor, Permissions, PhotoPicker, Scanner } from './media';
import type { Printing, Sharing, ViewCapture } from './output';
import type { CatalogClient, Telemetry } from './server';
import type { BundledCatalog, SqliteDriver } from './sqlite';

/** Everything that the app takes from its environment. Each entry point supplies its own implementation. */
export interface Services {
  sqlite: SqliteDriver;
  bundledCatalog: BundledCatalog;
  settingsStorage: KeyValueStorage;
  files: FileStore;
  archive: Archive;
  documentPicker: DocumentPicker;
  permissions: Permissions;
  scanner: Scanner;
  photoPicker: PhotoPicker;
  imageProcessor: ImageProcessor;
  datePicker: DatePicker;
  sharing: Sharing;
  printing: Printing;
  viewCapture: ViewCapture;
  device: Device;
  links: Links;
  haptics: Haptics;
  noticeService: NoticeService;
  catalogClient: CatalogClient;
  telemetry: Telemetry;
  getCurrentTime: () => Date;
  /** Returns a uniformly distributed number in [0, 1). */
  getRandomNumber: () => number;
  /** Returns a time-ordered UUID, so that the rows of one bulk write are adjacent in the indexes on their IDs. */
  createId: () => string;
  /** Returns the digest in lowercase hexadecimal. */
  calculateSha256: (bytes: Uint8Array) => Promise<string>;
}
