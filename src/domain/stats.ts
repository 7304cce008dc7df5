import dayjs from 'dayjs';
import type { OwnedBuildState } from './item';
import type { ItemSummary } from './itemList';
import { countItems, type LocationItemCounts } from './locationTree';
import type { Valuation, ValueTotals } from './valuation';

const MILESTONE_TARGETS = { sets: [10, 50, 100, 250, 500], pieces: [10_000, 50_000] } as const;

/** Cents in the display currency, for one month (`YYYY-MM`). */
export interface MonthlyValue {
  month: string;
  paidCents: number;
  valueCents: number;
}

export interface HighlightedItem extends Valuation {
  item: ItemSummary;
  year: number | null;
}

export type HighlightKind = 'largest' | 'oldest' | 'mostValuable' | 'bestGain';

export interface Stats {
  totals: ValueTotals;
  /** The figures that the sets' checklists mark as present. */
  containedMinifigCount: number;
  setCountByBuildState: Record<OwnedBuildState, number>;
  topThemes: { themeId: number; name: string; setCount: number }[];
  valueHistory: MonthlyValue[];
  highlights: (HighlightedItem & { kind: HighlightKind })[];
  fullestLocation: { locationId: string; itemCount: number } | null;
}

export interface YearSummary {
  addedSetCount: number;
  addedPieceCount: number;
  builtSetCount: number;
  /** January first. */
  addedSetCountByMonth: number[];
  biggestBuild: {
    setNum: string;
    name: string;
    imageUrl: string | null;
    numParts: number;
    builtAt: string | null;
  } | null;
}

export interface Milestone {
  unit: keyof typeof MILESTONE_TARGETS;
  target: number;
  current: number;
}

export function listMilestones({
  setCount,
  pieceCount,
}: Pick<ValueTotals, 'setCount' | 'pieceCount'>): Milestone[] {
  return [
    ...MILESTONE_TARGETS.sets.map((target) => ({ unit: 'sets' as const, target, current: setCount })),
    ...MILESTONE_TARGETS.pieces.map((target) => ({ unit: 'pieces' as const, target, current: pieceCount })),
  ];
}

export function isMilestoneReached({ current, target }: Milestone): boolean {
  return current >= target;
}

/** Returns the unreached milestone that is closest to completion. */
export function selectNextMilestone(milestones: readonly Milestone[]): Milestone | undefined {
  return milestones
    .filter((milestone) => !isMilestoneReached(milestone))
    .sort((left, right) => right.current / right.target - left.current / left.target)[0];
}

/** `directCounts` exclude descendants, since a room would otherwise always win. */
export function selectFullestLocation(directCounts: readonly LocationItemCounts[]): Stats['fullestLocation'] {
  let fullest: Stats['fullestLocation'] = null;
  for (const counts of directCounts) {
    const itemCount = countItems(counts);
    if (counts.locationId !== null && itemCount > (fullest?.itemCount ?? 0))
      fullest = { locationId: counts.locationId, itemCount };
  }
  return fullest;
}

/** Turns ascending monthly sums into running totals, from 0 in the month before the first to `currentMonth`. */
export function accumulateValues(
  monthlyValues: readonly MonthlyValue[],
  currentMonth: string,
): MonthlyValue[] {
  const [first] = monthlyValues;
  if (!first) return [];
  let total = {
    month: dayjs(first.month).subtract(1, 'month').format('YYYY-MM'),
    paidCents: 0,
    valueCents: 0,
  };
  const history = [total];
  for (const { month, paidCents, valueCents } of monthlyValues) {
    total = { month, paidCents: total.paidCents + paidCents, valueCents: total.valueCents + valueCents };
    history.push(total);
  }
  return total.month < currentMonth ? [...history, { ...total, month: currentMonth }] : history;
}
