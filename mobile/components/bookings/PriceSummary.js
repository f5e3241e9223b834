import { calculateDurationMinutes } from '@curbloop/domain/rentals/bookingRules.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { formatCount, formatDuration } from '../../utils/format.js';
import { DetailRow } from '../content/DetailRow.js';
import { Rows } from '../layout/Rows.js';

/** @param {object} props.quote A quote or a booking. */
export function PriceSummary({ quote }) {
  const { currency, pricePerHourCents, amountCents, discountCents, pointsUsed, totalCents } = quote;
  const duration = formatDuration(calculateDurationMinutes(quote) * MINUTE_MS);
  return (
    <Rows>
      <DetailRow
        icon="hourglass-outline"
        label={`${duration} at ${formatMoney(pricePerHourCents, currency)}/h`}
        value={formatMoney(amountCents, currency)}
      />
      {pointsUsed > 0 && (
        <DetailRow
          icon="sparkles-outline"
          label={formatCount(pointsUsed, 'point')}
          value={`−${formatMoney(discountCents, currency)}`}
        />
      )}
      <DetailRow icon="card-outline" label="Total" value={formatMoney(totalCents, currency)} />
    </Rows>
  );
}
