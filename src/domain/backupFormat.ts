import { z } from 'zod';
import { isCalendarDate } from './dates';
import { BUILD_STATES, CONDITIONS } from './item';
import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { DEFAULT_LOCATION_ICON, LOCATION_ICONS } from './location';

export const BACKUP_FORMAT = 'studshelf-backup';
export const BACKUP_FORMAT_VERSION = 2;
export const BACKUP_JSON_NAME = 'backup.json';
export const BACKUP_MIME_TYPE = 'application/zip';

export const MAX_BACKUP_JSON_BYTES = 200 * 1024 * 1024;
export const MAX_BACKUP_ENTRY_COUNT = 100_000;

const text = z.string().min(1);
const name = text.max(MAX_NAME_LENGTH);
const timestamp = z.iso.datetime();
const calendarDate = z.string().refine(isCalendarDate);
const amountCents = z.int().min(0).max(MAX_AMOUNT_CENTS).nullable();

const itemFields = {
  id: text,
  name: text,
  imageUrl: z.string().nullable(),
  collectionId: text,
  locationId: text.nullable(),
  condition: z.enum(CONDITIONS),
  pricePaidCents: amountCents,
  ownValueCents: amountCents,
  currency: z.string().regex(/^[A-Z]{3}$/),
  notes: z.string().max(MAX_NOTES_LENGTH),
  createdAt: timestamp,
};

/** A field with a default was added after version 1. */
const userDataSchema = z.object({
  collections: z
    .array(
      z.object({ id: text, name, colorHex: z.string().regex(/^#[0-9A-Fa-f]{6}$/), createdAt: timestamp }),
    )
    .min(1),
  locations: z.array(
    z.object({
      id: text,
      name,
      parentId: text.nullable(),
      icon: z.enum(LOCATION_ICONS).catch(DEFAULT_LOCATION_ICON),
      sortOrder: z.int(),
      lastCheckedAt: timestamp.nullable().default(null),
    }),
  ),
  ownedSets: z.array(
    z.object({
      ...itemFields,
      setNum: text,
      isCustom: z.boolean(),
      year: z.int().nullable(),
      themeId: z.int().nullable(),
      numParts: z.int().min(0).nullable(),
      buildState: z.enum(BUILD_STATES),
      builtAt: calendarDate.nullable(),
      hasInstructions: z.boolean(),
      hasBox: z.boolean(),
      purchaseDate: calendarDate.nullable(),
      isFavorite: z.boolean().default(false),
      isReserved: z.boolean().default(false),
    }),
  ),
  ownedMinifigs: z.array(z.object({ ...itemFields, figNum: text.nullable() })),
  minifigChecks: z.array(
    z
      .object({ ownedSetId: text, figNum: text, presentCount: z.int().min(0), requiredCount: z.int().min(1) })
      .refine(({ presentCount, requiredCount }) => presentCount <= requiredCount),
  ),
  // The pattern confines a path to the archive's photo directory.
  photos: z.array(
    z.object({
      id: text,
      ownerId: text,
      filePath: z.string().regex(/^photos\/[\w-]+\.\w+$/),
      createdAt: timestamp,
    }),
  ),
  retireNotices: z.array(
    z.object({ id: text, setNum: text, retireDate: calendarDate, isSeen: z.boolean(), createdAt: timestamp }),
  ),
  barcodePairings: z.array(z.object({ barcode: text, setNum: text, createdAt: timestamp })).default([]),
});

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().min(1),
});

export const backupSchema = backupHeaderSchema.extend({
  createdAt: timestamp,
  /** Validated field by field when it is applied, like stored settings. */
  settings: z.record(z.string(), z.unknown()),
  data: userDataSchema,
});

export type UserData = z.infer<typeof userDataSchema>;
export type Backup = z.infer<typeof backupSchema>;

export interface UserDataCounts {
  setCount: number;
  minifigCount: number;
  wishlistSetCount: number;
  collectionCount: number;
  locationCount: number;
  photoCount: number;
}

export function countUserData(data: UserData): UserDataCounts {
  const wishlistSetCount = data.ownedSets.filter(({ buildState }) => buildState === 'wanted').length;
  return {
    setCount: data.ownedSets.length - wishlistSetCount,
    minifigCount: data.ownedMinifigs.length,
    wishlistSetCount,
    collectionCount: data.collections.length,
    locationCount: data.locations.length,
    photoCount: data.photos.length,
  };
}

export function countAllItems({ setCount, minifigCount, wishlistSetCount }: UserDataCounts): number {
  return setCount + minifigCount + wishlistSetCount;
}

/** False for an installation in which a restore would replace no item and no location. */
export function hasUserData(counts: UserDataCounts): boolean {
  return countAllItems(counts) + counts.locationCount > 0;
}
