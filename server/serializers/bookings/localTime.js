import { DateTime, FixedOffsetZone } from 'luxon';
import { getOffsetMinutes } from '../../timeZones.js';

/** ISO 8601 with the UTC offset of `timeZone`, so that a phone needs no time zone data. */
export function formatLocalTimestamp(time, timeZone) {
  const timeMs = new Date(time).getTime();
  const zone = FixedOffsetZone.instance(getOffsetMinutes(timeZone, timeMs));
  return DateTime.fromMillis(timeMs, { zone }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}
