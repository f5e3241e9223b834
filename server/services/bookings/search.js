import { calculateBboxCenter, calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import {
  createPeriod,
  MAX_ADVANCE_MS,
  MIN_DURATION_MINUTES,
  roundUpToStartStep,
} from '@curbloop/domain/rentals/bookingRules.js';
import { calculatePrice } from '@curbloop/domain/rentals/pricing.js';
import { MAX_SEARCH_OFFSET, SEARCH_PAGE_SIZE } from '@curbloop/domain/rentals/search.js';
import { toEpochMs } from '@curbloop/domain/time.js';
import { DateTime } from 'luxon';
import { selectUnbookedListings } from '../../db/bookings/slots.js';
import { isOpenDuring } from '../listings/availability.js';
import { toInterval } from './slots.js';

/** Reads `wallClockStart` in the time zone of the listing that is nearest to the centre. */
async function resolveWallClockStart(db, wallClockStart, area) {
  const [listing] = await selectUnbookedListings(db, { ...area, offset: 0, limit: 1 });
  return DateTime.fromISO(wallClockStart, { zone: listing?.timeZone ?? 'UTC' }).toJSDate();
}

/** The first bookable period at or after the query's start, or null if it names no time. */
async function resolveSearchPeriod(db, query, area) {
  const { wallClockStart, durationMinutes } = query;
  const start = wallClockStart
    ? await resolveWallClockStart(db, wallClockStart, area)
    : query.start;
  if (!start && !durationMinutes) return null;
  const earliestStart = roundUpToStartStep(Math.max(toEpochMs(start ?? area.now), area.now));
  return createPeriod(earliestStart, durationMinutes ?? MIN_DURATION_MINUTES);
}

/**
 * Published listings in `bbox` that are free for the whole period, nearest to its centre first.
 * A page covers `SEARCH_PAGE_SIZE` unbooked listings, and lists those of them that are open.
 */
export async function searchListings(context, user, query) {
  const { bbox, durationMinutes = MIN_DURATION_MINUTES, cursor: offset = 0 } = query;
  const center = calculateBboxCenter(bbox);
  const area = { bbox, center, now: context.clock.now() };
  const period = await resolveSearchPeriod(context.db, query, area);
  if (period && period.start - area.now > MAX_ADVANCE_MS) return { items: [], nextCursor: null };
  const listings = await selectUnbookedListings(context.db, {
    ...area,
    period,
    offset,
    limit: SEARCH_PAGE_SIZE + 1,
  });

  const items = listings
    .slice(0, SEARCH_PAGE_SIZE)
    .filter((listing) => !period || isOpenDuring(listing, toInterval(period)))
    .map((listing) => ({
      listing,
      period,
      isOwn: listing.hostId === user.id,
      amountCents: period && calculatePrice({ ...listing, durationMinutes }).amountCents,
      distanceMeters: calculateDistanceMeters(center, {
        lat: listing.approximateLat,
        lng: listing.approximateLng,
      }),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);

  const nextOffset = offset + SEARCH_PAGE_SIZE;
  const hasNextPage = listings.length > SEARCH_PAGE_SIZE && nextOffset <= MAX_SEARCH_OFFSET;
  return { items, nextCursor: hasNextPage ? String(nextOffset) : null };
}
