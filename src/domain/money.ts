export interface Money {
  cents: number;
  /** ISO 4217 code. */
  currency: string;
}

/** An amount in the display currency. It is approximate when it is an estimate or was converted. */
export interface DisplayAmount extends Money {
  isApproximate: boolean;
}

/** Units of each currency per euro. */
export type ExchangeRates = Readonly<Record<string, number>>;

/** Returns null when `rates` lacks either currency. */
export function convertMoney(money: Money, currency: string, rates: ExchangeRates): DisplayAmount | null {
  if (money.currency === currency) return { ...money, isApproximate: false };
  const sourceRate = rates[money.currency];
  const targetRate = rates[currency];
  if (sourceRate === undefined || targetRate === undefined) return null;
  return { cents: Math.round(money.cents * (targetRate / sourceRate)), currency, isApproximate: true };
}

/** Rounds to whole units. */
export function roundMoney<Amount extends Money>(amount: Amount): Amount {
  return { ...amount, cents: Math.round(amount.cents / 100) * 100 };
}

/** Below this amount, rounding to whole units would change it by more than 5%. */
const MIN_ROUNDED_CENTS = 1_000;

/** An approximate amount shows whole units, since its cents would suggest a precision that it lacks. */
export function roundApproximateAmount(amount: DisplayAmount): DisplayAmount {
  const isRounded = amount.isApproximate && Math.abs(amount.cents) >= MIN_ROUNDED_CENTS;
  return isRounded ? roundMoney(amount) : amount;
}
