import { WEEKDAYS } from '@curbloop/domain/rentals/availability.js';
import { formatDayWindows, WEEKDAY_NAMES } from '../../utils/hosting/availability.js';
import { DetailRow } from '../content/DetailRow.js';
import { Rows } from '../layout/Rows.js';

/** Runs of consecutive weekdays that have the same hours. */
function groupWeekdays(availability) {
  const groups = [];
  for (const weekday of WEEKDAYS) {
    const hours = formatDayWindows(availability[weekday]);
    if (groups.at(-1)?.hours !== hours) groups.push({ hours, dayNames: [] });
    groups.at(-1).dayNames.push(WEEKDAY_NAMES[weekday].slice(0, 3));
  }
  return groups;
}

function formatDayRange(dayNames) {
  if (dayNames.length === WEEKDAYS.length) return 'Every day';
  return dayNames.length === 1 ? dayNames[0] : `${dayNames[0]} – ${dayNames.at(-1)}`;
}

export function WeeklyHours({ availability }) {
  return (
    <Rows>
      {groupWeekdays(availability).map(({ dayNames, hours }) => (
        <DetailRow
          key={dayNames[0]}
          icon="time-outline"
          label={formatDayRange(dayNames)}
          value={hours}
        />
      ))}
    </Rows>
  );
}
