import { ESCROW_POINTS } from '@curbloop/domain/offers/limits.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { formatCount } from '../format.js';

const OFFER_CONSEQUENCES = {
  leaver: 'It is cancelled. A driver who accepted it gets their points back.',
  seeker: `It is cancelled, and the other driver gets your ${ESCROW_POINTS} held points.`,
};

/** What this user would cancel or lose, as `ListRow` props. `impact` is a `deletionImpactSchema`. */
export function listDeletionConsequences(impact, currency) {
  return [
    impact.activeOfferRole && {
      icon: 'swap-horizontal-outline',
      title: 'Your live Switch Offer',
      subtitle: OFFER_CONSEQUENCES[impact.activeOfferRole],
    },
    impact.driverBookingCount > 0 && {
      icon: 'calendar-outline',
      title: formatCount(impact.driverBookingCount, 'upcoming booking'),
      subtitle: 'Cancelled, with a full refund to your card.',
    },
    impact.hostBookingCount > 0 && {
      icon: 'people-outline',
      title: `${formatCount(impact.hostBookingCount, 'booking')} that you host`,
      subtitle: 'Cancelled. Each driver gets a full refund.',
    },
    impact.hasActiveBooking && {
      icon: 'time-outline',
      title: 'A booking that has started',
      subtitle: "It runs to its end with no refund, and you won't be able to open it.",
    },
    impact.listingCount > 0 && {
      icon: 'home-outline',
      title: formatCount(impact.listingCount, 'listing'),
      subtitle: 'Taken off the map, and erased once no driver is parked there.',
    },
    impact.unpaidEarningsCents > 0 &&
      impact.isPayoutReady && {
        icon: 'cash-outline',
        title: `${formatMoney(impact.unpaidEarningsCents, currency)} in earnings`,
        subtitle: 'Still paid to your payout account, which we then forget.',
      },
    impact.points > 0 && {
      icon: 'sparkles-outline',
      title: formatCount(impact.points, 'point'),
      subtitle: "Lost. Points can't be paid out or moved to another account.",
    },
    impact.voucherCount > 0 && {
      icon: 'ticket-outline',
      title: formatCount(impact.voucherCount, 'voucher code'),
      subtitle: 'Copy any that you still need from your Wallet first.',
    },
  ].filter(Boolean);
}
