import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, sizes, spacing } from '../../theme.js';
import { getMonthStart, listMonthWeeks } from '../../utils/hosting/calendar.js';
import { formatCalendarDate, formatLocalDate } from '../../utils/localTime.js';
import { AppText } from '../content/AppText.js';
import { IconButton } from '../controls/IconButton.js';
import { Touchable } from '../controls/Touchable.js';

function Day({ date, isSelected, disabled, onPress }) {
  const unselectedColor = disabled ? colors.secondary : colors.title;
  return (
    <Touchable
      role="checkbox"
      label={formatLocalDate(date)}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.circle, !disabled && styles.enabled, isSelected && styles.selected]}>
        <AppText
          variant={disabled ? 'body' : 'strong'}
          color={isSelected ? colors.onPrimary : unselectedColor}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={isSelected && styles.struckOut}
        >
          {Number(date.slice(-2))}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Strikes out any number of dates from `firstDate` to `lastDate`. Dates are `YYYY-MM-DD`. */
export function MonthCalendar({ firstDate, lastDate, selectedDates, onToggle }) {
  const [monthStart, setMonthStart] = useState(() => getMonthStart(firstDate));
  const weeks = listMonthWeeks(monthStart);

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back-outline"
          label="Previous month"
          disabled={monthStart <= firstDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText
          role="heading"
          variant="button"
          isCentered
          aria-live="polite"
          style={styles.stretched}
        >
          {formatCalendarDate(monthStart, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          icon="chevron-forward-outline"
          label="Next month"
          disabled={getMonthStart(monthStart, 1) > lastDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0].map((date) => (
          <AppText key={date} variant="caption" isCentered style={styles.stretched}>
            {formatCalendarDate(date, { weekday: 'narrow' })}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.row}>
          {dates.map((date) =>
            getMonthStart(date) === monthStart ? (
              <Day
                key={date}
                date={date}
                isSelected={selectedDates.includes(date)}
                disabled={date < firstDate || date > lastDate}
                onPress={() => onToggle(date)}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the gutters allow, so that seven touch targets fit a 320-point screen.
  calendar: { gap: spacing.tiny, marginHorizontal: -14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  stretched: { flex: 1 },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 19,
  },
  enabled: { backgroundColor: colors.input },
  selected: { backgroundColor: colors.primary },
  struckOut: { textDecorationLine: 'line-through' },
});
