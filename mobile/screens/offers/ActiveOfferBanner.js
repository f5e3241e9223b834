import { SECOND_MS, toEpochMs } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/feedback/Banner.js';
import { useActiveOffer } from '../../hooks/offers/useOffers.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatDuration } from '../../utils/format.js';
import { describeLeaverStatus } from '../../utils/offers/labels.js';

export function ActiveOfferBanner() {
  const navigation = useNavigation();
  const nowMs = useServerTime(10 * SECOND_MS);
  const { activeOffer: offer } = useActiveOffer();
  if (!offer) return null;

  const seekerStatus = offer.spotGoneAt ? 'Waiting for your refund' : 'A driver is waiting';
  const subject = offer.status === 'open' ? 'Offer' : 'Handoff';
  return (
    <Banner
      icon="swap-horizontal-outline"
      title={offer.role === 'seeker' ? seekerStatus : describeLeaverStatus(offer, nowMs)}
      message={`${subject} ends in ${formatDuration(toEpochMs(offer.expiresAt) - nowMs)}`}
      actionLabel="Return"
      onAction={() => navigation.navigate('Offer', { offerId: offer.id })}
    />
  );
}
