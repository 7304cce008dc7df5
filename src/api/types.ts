import type { components } from './schema';

type Schemas = components['schemas'];

export type CatalogManifest = Schemas['CatalogManifest'];
export type CatalogBundle = Schemas['CatalogBundle'];
export type UsageEvent = Schemas['UsageEvent'];
export type TelemetryMessage = Schemas['TelemetryMessage'];
