import { addCalendarDays, convertToEpochDay, formatShortDate, getCaptureEpochDay } from '@site-inspection/domain/dates';
import type { Photo } from '@site-inspection/domain/records/photo';
import { createTextMatcher } from '@site-inspection/domain/text-search';

export const NO_PHASE_ID = 'none';

/** Inclusive calendar dates. An absent end is open. */
export type DateRange = Partial<Record<'startDate' | 'endDate', string>>;

/** It has only strings, because the gallery passes it to Photo detail as route parameters. */
export type GalleryFilter = DateRange & Partial<Record<'phaseId' | 'query', string>>;

/** A date range applies to the local day where each photo was taken. */
export function filterPhotos(
  photos: readonly Photo[],
  { phaseId, startDate, endDate, query = '' }: GalleryFilter,
): Photo[] {
  const isMatch = createTextMatcher(query);
  const startDay = startDate ? convertToEpochDay(startDate) : null;
  const endDay = endDate ? convertToEpochDay(endDate) : null;
  return photos.filter(
    (photo) =>
      (!phaseId || (photo.phase_id ?? NO_PHASE_ID) === phaseId) &&
      (startDay === null || getCaptureEpochDay(photo) >= startDay) &&
      (endDay === null || getCaptureEpochDay(photo) <= endDay) &&
      (!query || isMatch(`${photo.caption} ${photo.location_label ?? ''}`)),
  );
}

export function listDatePresets(today: string): (DateRange & { label: string })[] {
  const yesterday = addCalendarDays(today, -1);
  return [
    { label: 'Any date' },
    { label: 'Today', startDate: today, endDate: today },
    { label: 'Yesterday', startDate: yesterday, endDate: yesterday },
    { label: 'Last 7 days', startDate: addCalendarDays(today, -6), endDate: today },
    { label: 'Last 30 days', startDate: addCalendarDays(today, -29), endDate: today },
  ];
}

export function describeDateRange({ startDate, endDate }: DateRange, today: string): string {
  const preset = listDatePresets(today).find((range) => range.startDate === startDate && range.endDate === endDate);
  if (preset) return preset.label;
  const [start, end] = [startDate, endDate].map((date) => date && formatShortDate(date, today));
  if (!start) return `Until ${end}`;
  if (!end) return `From ${start}`;
  return start === end ? start : `${start} – ${end}`;
}

export function sortDateRange({ startDate, endDate }: DateRange): DateRange {
  return startDate && endDate && startDate > endDate
    ? { startDate: endDate, endDate: startDate }
    : { startDate, endDate };
}
