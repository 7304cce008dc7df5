import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/dates';
import { getRetirementStatus } from '../../domain/retirement';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useSettings';
import { Badge } from '../Badge';

/** Retirement dates are estimates, so the label names only the month. Returns null without a date. */
export function useRetirementHint(retireDate: CalendarDate | null) {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();
  const today = useToday();
  if (retireDate === null) return null;
  const status = getRetirementStatus(retireDate, today);
  return { status, label: t(`wishlist.retirement.${status}`, { month: formatMonthYear(retireDate) }) };
}

export function RetirementBadge({ retireDate }: { retireDate: CalendarDate | null }) {
  const hint = useRetirementHint(retireDate);
  if (!hint) return null;
  if (hint.status === 'retiringSoon')
    return <Badge icon="hourglass-half" color="danger" label={hint.label} />;
  return <Badge label={hint.label} />;
}
