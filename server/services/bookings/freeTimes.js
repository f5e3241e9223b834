import {
  MAX_ADVANCE_MS,
  roundUpToStartStep,
  START_STEP_MS,
} from '@curbloop/domain/rentals/bookingRules.js';
import { mergeIntervals } from '@curbloop/domain/rentals/intervals.js';
import { addMilliseconds, MINUTE_MS } from '@curbloop/domain/time.js';
import { DateTime } from 'luxon';
import { getLocalDate } from '../listings/availability.js';
import { getPublishedListing, listFreeIntervals } from './slots.js';

function clipIntervals(intervals, range) {
  return mergeIntervals(
    intervals.map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, range.startMs),
      endMs: Math.min(endMs, range.endMs),
    })),
  );
}

/** Yields, in order, each 5-minute mark in `range` from which `durationMs` is free. */
function* generateStarts(freeIntervals, durationMs, range) {
  for (const { startMs, endMs } of freeIntervals) {
    let timeMs = roundUpToStartStep(Math.max(startMs, range.startMs)).getTime();
    for (; timeMs < range.endMs && timeMs + durationMs <= endMs; timeMs += START_STEP_MS) {
      yield timeMs;
    }
  }
}

/** What a driver can book on one date at the listing. Times are epoch milliseconds. */
export async function getFreeTimes(context, listingId, query) {
  const listing = await getPublishedListing(context, listingId);
  const now = context.clock.now();
  const durationMs = query.durationMinutes * MINUTE_MS;
  const firstStartMs = roundUpToStartStep(now).getTime();
  const horizonMs = now.getTime() + MAX_ADVANCE_MS;
  const freeIntervals = await listFreeIntervals(context, listing, {
    start: new Date(firstStartMs),
    end: addMilliseconds(horizonMs, durationMs),
  });

  function findFirstStart(startMs) {
    return generateStarts(freeIntervals, durationMs, { startMs, endMs: horizonMs }).next().value;
  }

  const earliestStartMs = findFirstStart(firstStartMs);
  const date = query.date ?? getLocalDate(listing, earliestStartMs ?? firstStartMs);
  const midnight = DateTime.fromISO(date, { zone: listing.timeZone });
  const day = {
    startMs: midnight.toMillis(),
    endMs: Math.min(midnight.endOf('day').toMillis() + 1, horizonMs),
  };
  const nextStartMs = findFirstStart(day.endMs);
  return {
    timeZone: listing.timeZone,
    date,
    firstDate: getLocalDate(listing, firstStartMs),
    lastDate: getLocalDate(listing, horizonMs),
    nextFreeDate: nextStartMs ? getLocalDate(listing, nextStartMs) : null,
    canParkNow: earliestStartMs === firstStartMs,
    starts: [...generateStarts(freeIntervals, durationMs, day)],
    ranges: clipIntervals(freeIntervals, day),
  };
}
