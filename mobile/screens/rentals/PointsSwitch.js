import { formatMoney, getMinorUnitsPerMajor } from '@curbloop/domain/rentals/money.js';
import { calculatePrice, POINTS_PER_MAJOR_UNIT } from '@curbloop/domain/rentals/pricing.js';
import { SwitchRow } from '../../components/controls/SwitchRow.js';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.js';
import { formatCount } from '../../utils/format.js';

export function PointsSwitch({ listing, durationMinutes, value, onChange }) {
  const { pricePerHourCents, currency } = listing;
  const { pointsUsed, discountCents } = calculatePrice({
    pricePerHourCents,
    currency,
    durationMinutes,
    availablePoints: useCurrentUser().spendablePoints,
  });
  const majorUnit = formatMoney(getMinorUnitsPerMajor(currency), currency);
  return (
    <SwitchRow
      title="Use points"
      subtitle={
        pointsUsed > 0
          ? `Save ${formatMoney(discountCents, currency)} with ${formatCount(pointsUsed, 'point')}`
          : `Report empty spots to earn points. ${POINTS_PER_MAJOR_UNIT} save ${majorUnit}.`
      }
      value={value && pointsUsed > 0}
      disabled={pointsUsed === 0}
      onChange={onChange}
    />
  );
}
