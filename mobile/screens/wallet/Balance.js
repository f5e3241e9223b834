import { formatMoney, getMinorUnitsPerMajor } from '@curbloop/domain/rentals/money.js';
import { POINTS_PER_MAJOR_UNIT } from '@curbloop/domain/rentals/pricing.js';
import { BalanceCard } from '../../components/wallet/BalanceCard.js';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.js';
import { useActiveOffer } from '../../hooks/offers/useOffers.js';
import { useConfig } from '../../hooks/useConfig.js';
import { formatNumber } from '../../utils/format.js';

export function Balance() {
  const { currency } = useConfig();
  const { points, spendablePoints } = useCurrentUser();
  const { activeOffer } = useActiveOffer();
  const majorUnit = formatMoney(getMinorUnitsPerMajor(currency), currency);

  // Reserved points are still part of the balance, and points in escrow have already left it.
  const holds = [
    spendablePoints < points &&
      `${formatNumber(points - spendablePoints)} held for an unpaid booking. You can spend ${formatNumber(spendablePoints)}.`,
    activeOffer?.role === 'seeker' &&
      `Another ${activeOffer.escrowPoints} held until your handoff ends.`,
  ].filter(Boolean);

  return (
    <BalanceCard
      points={points}
      caption={`${POINTS_PER_MAJOR_UNIT} points take ${majorUnit} off a rental`}
      holds={holds}
    />
  );
}
