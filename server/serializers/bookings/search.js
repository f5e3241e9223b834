import { serializePublicListing } from '../listings.js';
import { formatLocalTimestamp } from './localTime.js';

export function serializeSearchResult({ listing, period, isOwn, amountCents, distanceMeters }) {
  return {
    ...serializePublicListing(listing),
    isOwn,
    distanceMeters: Math.round(distanceMeters),
    start: period?.start ?? null,
    end: period?.end ?? null,
    amountCents,
  };
}

export function serializeFreeTimes({ timeZone, starts, ranges, ...otherFields }) {
  return {
    ...otherFields,
    localStarts: starts.map((startMs) => formatLocalTimestamp(startMs, timeZone)),
    ranges: ranges.map(({ startMs, endMs }) => ({
      localStart: formatLocalTimestamp(startMs, timeZone),
      localEnd: formatLocalTimestamp(endMs, timeZone),
    })),
  };
}
