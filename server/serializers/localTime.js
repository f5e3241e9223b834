import { DateTime } from 'luxon';

/** ISO 8601 with the UTC offset of `timeZone`, so that a phone needs no time zone data. */
export function formatLocalTimestamp(time, timeZone) {
  return DateTime.fromJSDate(new Date(time), { zone: timeZone }).toFormat(
    "yyyy-MM-dd'T'HH:mm:ssZZ",
  );
}
