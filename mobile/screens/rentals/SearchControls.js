import { MAX_ADVANCE_MS } from '@curbloop/domain/rentals/bookingRules.js';
import { DAY_MS, MINUTE_MS } from '@curbloop/domain/time.js';
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { StayFields } from '../../components/bookings/StayFields.js';
import { Button } from '../../components/controls/Button.js';
import { Sheet } from '../../components/layout/Sheet.js';
import { spacing } from '../../theme.js';
import { formatDuration } from '../../utils/format.js';
import { formatLocalDate, formatWallClockTime, readDeviceClock } from '../../utils/localTime.js';
import { AddressSearchField } from '../search/AddressSearchField.js';

function describeStay({ isNow, date, time, durationMinutes }) {
  const arrival = isNow ? 'Now' : `${formatLocalDate(date)}, ${formatWallClockTime(time)}`;
  return `${arrival} for ${formatDuration(durationMinutes * MINUTE_MS)}`;
}

/** Where and when to search. */
export function SearchControls({ stay, nowMs, biasPosition, onChangeStay, onSelectDestination }) {
  const [destinationText, setDestinationText] = useState('');
  const [isEditingStay, setIsEditingStay] = useState(false);

  function selectDestination(destination) {
    setDestinationText(destination.label);
    onSelectDestination(destination);
  }

  function editStay() {
    Keyboard.dismiss();
    setIsEditingStay(true);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.controls}
    >
      <AddressSearchField
        label="Destination"
        placeholder="Address or place"
        value={destinationText}
        biasPosition={biasPosition}
        onChangeText={setDestinationText}
        onSelect={selectDestination}
      />
      <Button
        label={describeStay(stay)}
        accessibilityLabel={`Change time, ${describeStay(stay)}`}
        icon="time-outline"
        variant="secondary"
        onPress={editStay}
      />
      {isEditingStay && (
        <Sheet title="When do you need it?" onClose={() => setIsEditingStay(false)}>
          <StayFields
            stay={stay}
            firstDate={readDeviceClock(nowMs).date}
            lastDate={readDeviceClock(nowMs + MAX_ADVANCE_MS - DAY_MS).date}
            onChange={onChangeStay}
          />
          <Button label="Show driveways" onPress={() => setIsEditingStay(false)} />
        </Sheet>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  controls: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
});
