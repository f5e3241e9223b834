import { COMPLETION_POINTS } from '@curbloop/domain/offers/lifecycle.js';
import { ESCROW_POINTS, MIN_POINTS_TO_ACCEPT } from '@curbloop/domain/offers/limits.js';
import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { MAX_DISCOUNT_PERCENT } from '@curbloop/domain/rentals/pricing.js';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/content/AppText.js';
import { ListRow } from '../../components/content/ListRow.js';
import { RowCard } from '../../components/layout/Card.js';
import { Section } from '../../components/layout/Section.js';
import { useConfig } from '../../hooks/useConfig.js';
import { useDailyQuotasQuery } from '../../hooks/wallet/usePoints.js';
import { colors } from '../../theme.js';

function AwardRow({ points, ...rowProps }) {
  const award = (
    <AppText variant="button" color={colors.green}>
      +{points}
    </AppText>
  );
  return <ListRow {...rowProps} trailing={award} trailingLabel={`earns ${points} points`} />;
}

function describeQuota(remainingCount) {
  return remainingCount === undefined ? 'Limited each day' : `${remainingCount} left today`;
}

export function EarningGuide() {
  const { navigate } = useNavigation();
  const { switchOffersEnabled } = useConfig();
  const { data: quotas } = useDailyQuotasQuery();

  return (
    <>
      <RowCard>
        <AwardRow
          icon="megaphone-outline"
          title="Report an empty spot"
          subtitle={describeQuota(quotas?.remainingRewardedReports)}
          points={POINTS_AWARDS.report}
          onPress={() => navigate('Map')}
        />
        {switchOffersEnabled && (
          <AwardRow
            icon="swap-horizontal-outline"
            title="Hand over your spot"
            subtitle={`${ESCROW_POINTS} come from the other driver`}
            points={COMPLETION_POINTS}
            onPress={() => navigate('Map')}
          />
        )}
        <AwardRow
          icon="information-circle-outline"
          title="Share Parking Info"
          subtitle={describeQuota(quotas?.remainingParkingInfo)}
          points={POINTS_AWARDS.parking_info}
          onPress={() => navigate('ParkingInfoEditor')}
        />
        <AwardRow
          icon="home-outline"
          title="List your driveway"
          subtitle="Once it is verified"
          points={POINTS_AWARDS.listing_verified}
          onPress={() => navigate('ListingEditor')}
        />
      </RowCard>
      <Section title="What points are for">
        <RowCard>
          {switchOffersEnabled && (
            <ListRow
              icon="car-outline"
              title="Switch Offers"
              subtitle={`You need ${MIN_POINTS_TO_ACCEPT} points to accept one, and it costs ${ESCROW_POINTS}.`}
            />
          )}
          <ListRow
            icon="pricetag-outline"
            title="Driveway rentals"
            subtitle={`Points can pay up to ${MAX_DISCOUNT_PERCENT}% of a booking.`}
          />
          <ListRow
            icon="ticket-outline"
            title="Partner car parks"
            subtitle="Swap points for a voucher code."
          />
          <ListRow
            icon="trending-up-outline"
            title="XP and levels"
            subtitle="Each point you earn is also 1 XP. Spending never lowers your XP."
          />
        </RowCard>
      </Section>
    </>
  );
}
