import dayjs from 'dayjs';
import { toCalendarDate, type CalendarDate } from './dates';

const RETIRING_SOON_DAY_COUNT = 180;

export type RetirementStatus = 'available' | 'retiringSoon' | 'retired';

/** A set is still on sale on `retireDate` itself. */
export function getRetirementStatus(retireDate: CalendarDate, today: CalendarDate): RetirementStatus {
  if (retireDate < today) return 'retired';
  const thresholdDate = toCalendarDate(dayjs(today).add(RETIRING_SOON_DAY_COUNT, 'day').toDate());
  return retireDate <= thresholdDate ? 'retiringSoon' : 'available';
}
