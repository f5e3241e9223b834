import { MINUTE_MS } from '@curbloop/domain/time.js';
import { View } from 'react-native';
import { formatDuration } from '../../utils/format.js';
import {
  formatLocalDate,
  formatLocalTime,
  formatWallClockTime,
  readWallClock,
} from '../../utils/localTime.js';
import { AppText } from '../content/AppText.js';
import { Button } from '../controls/Button.js';
import { ChipGroup } from '../controls/ChipGroup.js';
import { Field } from '../controls/Field.js';
import { Notice } from '../feedback/Notice.js';

function formatRange({ localStart, localEnd }) {
  const endsAtMidnight = readWallClock(localEnd).time === '00:00';
  if (endsAtMidnight && readWallClock(localStart).time === '00:00') return 'All day';
  return `${formatLocalTime(localStart)} – ${endsAtMidnight ? 'midnight' : formatLocalTime(localEnd)}`;
}

function Alternatives({ stay, freeTimes: { date, nextFreeDate }, onChange }) {
  if (stay.suggestedTimes.length > 0) {
    const label = `Nearest available times on ${formatLocalDate(date)}`;
    const options = stay.suggestedTimes.map((time) => ({
      value: time,
      label: formatWallClockTime(time),
    }));
    return (
      <Field label={label}>
        <ChipGroup
          label={label}
          options={options}
          onChange={(time) => onChange({ isNow: false, date, time })}
        />
      </Field>
    );
  }
  if (!nextFreeDate) return null;
  return (
    <Button
      label={`Next available day: ${formatLocalDate(nextFreeDate)}`}
      variant="secondary"
      onPress={() => onChange({ isNow: false, date: nextFreeDate, time: undefined })}
    />
  );
}

/** The day's free hours and, when the chosen stay does not fit them, the nearest starts that do. */
export function FreeTimes({ stay, freeTimes, onChange }) {
  const { date, ranges } = freeTimes;
  const duration = formatDuration(stay.durationMinutes * MINUTE_MS);
  const arrival = stay.isNow ? 'now' : formatWallClockTime(stay.time);
  return (
    <>
      {ranges.length > 0 && (
        <View accessible>
          <AppText variant="secondary">Available on {formatLocalDate(date)}</AppText>
          <AppText variant="strong">{ranges.map(formatRange).join('\n')}</AppText>
        </View>
      )}
      {!stay.isFree && (
        <>
          <Notice
            tone="warning"
            message={`The spot is already booked or closed for part of the ${duration} from ${arrival}. Choose another time or a shorter stay.`}
          />
          <Alternatives stay={stay} freeTimes={freeTimes} onChange={onChange} />
        </>
      )}
    </>
  );
}
