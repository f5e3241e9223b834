import { MAX_ADVANCE_MS } from '@curbloop/domain/rentals/bookingRules.js';
import { DAY_MS, MINUTE_MS } from '@curbloop/domain/time.js';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { StayFields } from '../../components/bookings/StayFields.js';
import { AppText } from '../../components/content/AppText.js';
import { Icon } from '../../components/content/Icon.js';
import { Button } from '../../components/controls/Button.js';
import { Touchable } from '../../components/controls/Touchable.js';
import { Sheet } from '../../components/layout/Sheet.js';
import { BAR_FONT_SCALE_LIMIT, colors, radii, shadows, sizes, spacing } from '../../theme.js';
import { formatDuration } from '../../utils/format.js';
import { formatRelativeDate, formatWallClockTime, readDeviceClock } from '../../utils/localTime.js';

function describeStay({ isNow, date, time, durationMinutes }, today) {
  const arrival = isNow
    ? 'Now'
    : `${formatRelativeDate(date, today)}, ${formatWallClockTime(time)}`;
  return `${arrival} for ${formatDuration(durationMinutes * MINUTE_MS)}`;
}

/** The searched time, as a pill that floats over the map and opens a sheet. */
export function StayFilter({ stay, nowMs, onChange }) {
  const [isEditing, setIsEditing] = useState(false);
  const today = readDeviceClock(nowMs).date;
  const description = describeStay(stay, today);

  function openSheet() {
    Keyboard.dismiss();
    setIsEditing(true);
  }

  return (
    <>
      <Touchable label={`Change time, ${description}`} onPress={openSheet} style={styles.pill}>
        <Icon name="time-outline" size={18} color={colors.onPrimary} />
        <AppText
          variant="label"
          color={colors.onPrimary}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {description}
        </AppText>
        <Icon name="chevron-down-outline" size={16} color={colors.onPrimary} />
      </Touchable>
      {isEditing && (
        <Sheet title="When do you need it?" onClose={() => setIsEditing(false)}>
          <StayFields
            stay={stay}
            firstDate={today}
            lastDate={readDeviceClock(nowMs + MAX_ADVANCE_MS - DAY_MS).date}
            onChange={onChange}
          />
          <Button label="Show driveways" onPress={() => setIsEditing(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: spacing.small,
    left: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '88%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
    ...shadows.button,
  },
  label: { flexShrink: 1 },
});
