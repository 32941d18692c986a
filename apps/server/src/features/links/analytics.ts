import { ANALYTICS_DAY_COUNT, type LinkAnalytics } from '@site-inspection/domain/api/links';
import { DAY_MS } from '@site-inspection/domain/clock';
import { groupByKey } from '@site-inspection/domain/collections';
import { createZonedDateFormatter, getUtcDate } from '@site-inspection/domain/time-zones';
import type { Request } from 'express';
import type { ServerContext } from '../../context';
import { computeHmac } from '../../http/hmac';
import { getClientAddress } from '../../http/client-address';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits';

/** Bounds the rows that one address can add to one link. */
const LINK_ACCESS_LIMIT: RateLimit = { name: 'link-accesses', maxCount: 120, windowSeconds: 60 };

interface AccessTotalsRow {
  link_id: string;
  interval_start: number;
  open_count: number;
  download_count: number;
  visitor_count: number;
}

/** Stores no IP address: `visitor_hash` is keyed with the server's secret, and differs by link and UTC day. */
export async function recordLinkAccess(
  context: ServerContext,
  request: Request,
  linkId: string,
  event: 'open' | 'download',
): Promise<void> {
  const at = context.clock.getTime();
  const address = getClientAddress(request);
  await consumeRateLimit(context, LINK_ACCESS_LIMIT, `${linkId} ${address}`);
  await context.database('link_accesses').insert({
    link_id: linkId,
    at,
    event,
    visitor_hash: computeHmac(
      context,
      'link-visitor',
      linkId,
      address,
      request.get('User-Agent') ?? '',
      getUtcDate(at),
    ),
    country: getCountryCode(context, request),
  });
}

export async function getLinkAnalytics(
  context: ServerContext,
  linkId: string,
  timeZone: string,
): Promise<LinkAnalytics> {
  const [totals] = await context
    .database<AccessTotalsRow>('link_access_totals')
    .where({ link_id: linkId })
    .sum<Record<'visitors' | 'downloads', number | null>[]>({ visitors: 'visitor_count', downloads: 'download_count' });
  return {
    daily_opens: await listDailyOpens(context, linkId, timeZone),
    visitor_count: totals?.visitors ?? 0,
    download_count: totals?.downloads ?? 0,
  };
}

async function listDailyOpens(
  { database, clock }: ServerContext,
  linkId: string,
  timeZone: string,
): Promise<LinkAnalytics['daily_opens']> {
  const now = clock.getTime();
  const getZonedDate = createZonedDateFormatter(timeZone);
  // The extra day covers a day of 25 hours.
  const intervals = await database<AccessTotalsRow>('link_access_totals')
    .where({ link_id: linkId })
    .where('interval_start', '>', now - (ANALYTICS_DAY_COUNT + 1) * DAY_MS)
    .select('interval_start', 'open_count');
  const intervalsByDate = groupByKey(intervals, (interval) => getZonedDate(interval.interval_start));
  const firstDateUtcMs = Date.parse(getZonedDate(now)) - (ANALYTICS_DAY_COUNT - 1) * DAY_MS;
  return Array.from({ length: ANALYTICS_DAY_COUNT }, (_value, dayIndex) => {
    const date = getUtcDate(firstDateUtcMs + dayIndex * DAY_MS);
    const dayIntervals = intervalsByDate.get(date) ?? [];
    return { date, open_count: dayIntervals.reduce((sum, interval) => sum + interval.open_count, 0) };
  });
}

function getCountryCode({ settings }: ServerContext, request: Request): string | null {
  const value = settings.countryHeader && request.get(settings.countryHeader);
  return value && /^[a-z]{2}$/i.test(value) ? value.toUpperCase() : null;
}
