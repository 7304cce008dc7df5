import type { DisplayAmount } from './money';

/** An item's amounts in the display currency. An amount is null when it is unknown or has no exchange rate. */
export interface Valuation {
  paid: DisplayAmount | null;
  /** The user's own value, or else the resale estimate. */
  value: DisplayAmount | null;
  isOwnValue: boolean;
}

export interface ItemValuation extends Valuation {
  /** The resale estimate, also when the user's own value replaces it. */
  estimate: DisplayAmount | null;
}

export interface Gain extends DisplayAmount {
  /** Gain divided by the price paid; null when that price is 0. */
  ratio: number | null;
}

/** Sums over items, in the display currency. */
export interface ValueTotals {
  setCount: number;
  minifigCount: number;
  pieceCount: number;
  paid: DisplayAmount;
  value: DisplayAmount;
  /** Covers only the items that have both a price paid and a value; null when there is none. */
  gain: Gain | null;
  /** The items whose price paid is in `paid`. */
  pricedItemCount: number;
  unvaluedItemCount: number;
  /** The prices paid that `paid` omits because their currency has no exchange rate. */
  unconvertedPriceCount: number;
}

export function calculateGain(paid: DisplayAmount | null, value: DisplayAmount | null): Gain | null {
  if (!paid || !value) return null;
  const cents = value.cents - paid.cents;
  return {
    cents,
    currency: value.currency,
    isApproximate: paid.isApproximate || value.isApproximate,
    ratio: paid.cents === 0 ? null : cents / paid.cents,
  };
}
