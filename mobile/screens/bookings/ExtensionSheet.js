import { BLOCK_MINUTES } from '@curbloop/domain/rentals/bookingRules.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Button } from '../../components/controls/Button.js';
import { Stepper } from '../../components/controls/Stepper.js';
import { ErrorNotice, OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { Rows } from '../../components/layout/Rows.js';
import { Sheet } from '../../components/layout/Sheet.js';
import { useCreateExtension } from '../../hooks/bookings/useBookingActions.js';
import { useExtensionOptionsQuery } from '../../hooks/bookings/useBookings.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { getPayParams } from '../../utils/bookings/status.js';
import { formatDuration } from '../../utils/format.js';
import { formatLocalDateTime, formatLocalTime } from '../../utils/localTime.js';

export function ExtensionSheet({ booking, nowMs, onClose }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const optionsQuery = useExtensionOptionsQuery(booking.id);
  const creation = useCreateExtension(booking.id);
  const [chosenMinutes, setChosenMinutes] = useState(BLOCK_MINUTES);

  function holdExtension({ extraMinutes, totalCents }) {
    creation.mutate(
      { extraMinutes, expectedTotalCents: totalCents },
      { onSuccess: (heldBooking) => navigation.navigate('Pay', getPayParams(heldBooking)) },
    );
  }

  function renderOptions(options) {
    const longestOption = options.at(-1);
    if (!longestOption) {
      return (
        <StateMessage
          icon="time-outline"
          title="No more time available"
          message={`The spot can't be booked for longer. Please leave by ${formatLocalTime(booking.localEnd)}.`}
        />
      );
    }
    const option =
      options.find(({ extraMinutes }) => extraMinutes === chosenMinutes) ?? longestOption;
    return (
      <>
        <Stepper
          label="Extra time"
          value={option.extraMinutes}
          valueText={formatDuration(option.extraMinutes * MINUTE_MS)}
          min={BLOCK_MINUTES}
          max={longestOption.extraMinutes}
          step={BLOCK_MINUTES}
          onChange={setChosenMinutes}
        />
        <Rows>
          <DetailRow
            icon="time-outline"
            label="New end"
            value={formatLocalDateTime(option.localEnd, nowMs)}
          />
          <DetailRow
            icon="calendar-outline"
            label="Latest end"
            value={formatLocalDateTime(longestOption.localEnd, nowMs)}
          />
        </Rows>
        {isOnline ? <ErrorNotice error={creation.error} /> : <OfflineNotice action="extend" />}
        <Button
          label={`Extend for ${formatMoney(option.totalCents, booking.currency)}`}
          disabled={!isOnline}
          isLoading={creation.isPending}
          onPress={() => holdExtension(option)}
        />
      </>
    );
  }

  return (
    <Sheet title="Stay longer" onClose={onClose}>
      <QueryView query={optionsQuery}>{renderOptions}</QueryView>
    </Sheet>
  );
}
