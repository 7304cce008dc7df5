import { z } from 'zod';
import { parseAmountInput, type AmountError } from './amountInput';
import { CONDITIONS, OWNED_BUILD_STATES } from './item';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_PIECE_COUNT } from './limits';
import { normalizeSetNumber } from './setNumber';

/** The message of every issue that these schemas report for typed text. */
export type ItemFormError =
  | AmountError
  | 'nameRequired'
  | 'nameTooLong'
  | 'notesTooLong'
  | 'numberRequired'
  | 'numberTooLong'
  | 'numberInvalid'
  | 'yearInvalid'
  | 'pieceCountInvalid';

function reportError(context: z.RefinementCtx, error: ItemFormError): never {
  context.addIssue(error);
  return z.NEVER;
}

function createRequiredTextSchema(emptyError: ItemFormError, lengthError: ItemFormError) {
  return z.string().trim().min(1, emptyError).max(MAX_NAME_LENGTH, lengthError);
}

function createOptionalIntegerSchema(minimum: number, maximum: number, error: ItemFormError) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      const value = Number(text);
      return /^\d+$/.test(text) && value >= minimum && value <= maximum ? value : reportError(context, error);
    });
}

const nameSchema = createRequiredTextSchema('nameRequired', 'nameTooLong');

const amountSchema = z.string().transform((text, context) => {
  const amount = parseAmountInput(text);
  return amount.status === 'valid' ? amount.cents : reportError(context, amount.error);
});

const itemFormSchema = z.object({
  collectionId: z.string(),
  locationId: z.string().nullable(),
  condition: z.enum(CONDITIONS),
  pricePaidCents: amountSchema,
  ownValueCents: amountSchema,
  currency: z.string(),
  notes: z
    .string()
    .trim()
    .max(MAX_NOTES_LENGTH, 'notesTooLong' satisfies ItemFormError),
  photos: z.array(z.object({ id: z.string(), uri: z.string() })),
});

const customSetSchema = z.object({
  setNum: createRequiredTextSchema('numberRequired', 'numberTooLong').transform(
    (text, context) => normalizeSetNumber(text) ?? reportError(context, 'numberInvalid'),
  ),
  name: nameSchema,
  year: createOptionalIntegerSchema(1900, 2100, 'yearInvalid'),
  themeId: z.number().nullable(),
  numParts: createOptionalIntegerSchema(0, MAX_PIECE_COUNT, 'pieceCountInvalid'),
});

export const setFormSchema = itemFormSchema.extend({
  /** Null for a catalog set, whose identity is not editable. */
  customSet: customSetSchema.nullable(),
  isWish: z.boolean(),
  /** Converts the collection's wishlist row for this set, when there is one, instead of adding a row. */
  replacesWish: z.boolean(),
  buildState: z.enum(OWNED_BUILD_STATES),
  builtAt: z.string().nullable(),
  hasInstructions: z.boolean(),
  hasBox: z.boolean(),
  purchaseDate: z.string().nullable(),
});

/** Exactly one of `catalogMinifig` and `customName` is null. A catalog name is exempt from the length limit. */
export const minifigFormSchema = itemFormSchema.extend({
  catalogMinifig: z
    .object({ figNum: z.string(), name: z.string(), imageUrl: z.string().nullable() })
    .nullable(),
  customName: nameSchema.nullable(),
});

/** In a form's values, numbers are the text that the user typed. In its output they are parsed. */
export type ItemFormValues = z.input<typeof itemFormSchema>;
export type SetFormValues = z.input<typeof setFormSchema>;
export type SetFormOutput = z.output<typeof setFormSchema>;
export type MinifigFormValues = z.input<typeof minifigFormSchema>;
export type MinifigFormOutput = z.output<typeof minifigFormSchema>;

/** A stored photo, or a new one whose file is still in the cache directory. */
export type PhotoReference = ItemFormValues['photos'][number];
