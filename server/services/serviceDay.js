import { DateTime } from 'luxon';

/** The start of today in `SERVICE_TIME_ZONE`, where every "per day" limit resets. */
export function getServiceDayStart({ clock, config }) {
  return DateTime.fromJSDate(clock.now(), { zone: config.serviceTimeZone })
    .startOf('day')
    .toJSDate();
}
