import { getLocalDate } from '@site-inspection/domain/dates';
import { useCurrentTime } from '../../ui/use-current-time';

/** The calendar date on this phone. It changes at midnight. */
export function useToday(): string {
  return getLocalDate(useCurrentTime());
}
