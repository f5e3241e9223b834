import { LISTING_APPROXIMATION_METERS } from '@curbloop/domain/rentals/listingPosition.js';
import { StyleSheet, View } from 'react-native';
import { HourlyPrice } from '../../components/bookings/HourlyPrice.js';
import { WeeklyHours } from '../../components/bookings/WeeklyHours.js';
import { AppText } from '../../components/content/AppText.js';
import { ScrollScreen } from '../../components/layout/ScrollScreen.js';
import { Section } from '../../components/layout/Section.js';
import { ApproximateArea } from '../../components/map/ApproximateArea.js';
import { MapThumbnail } from '../../components/map/MapThumbnail.js';
import { PinMarker } from '../../components/map/PinMarker.js';
import { PhotoGallery } from '../../components/photos/PhotoGallery.js';
import { spacing } from '../../theme.js';
import { FlagButton } from '../moderation/FlagButton.js';

/** A listing's page. `children` go between its heading and its rules. */
export function RentalLayout({ listing, footer, children }) {
  const { id, title, streetName, photoIds, rules, address, lat, lng, isApproximate } = listing;
  return (
    <ScrollScreen footer={footer}>
      <PhotoGallery photoIds={photoIds} />
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {streetName !== '' && <AppText variant="secondary">{streetName}</AppText>}
        <HourlyPrice listing={listing} isVerified={listing.status === 'verified'} />
      </View>
      {children}
      {rules !== '' && (
        <Section title="Rules">
          <AppText>{rules}</AppText>
        </Section>
      )}
      <Section title="Opening hours">
        <WeeklyHours availability={listing.availability} />
      </Section>
      <Section title="Location">
        <MapThumbnail center={{ lat, lng }}>
          {isApproximate ? (
            <ApproximateArea center={{ lat, lng }} radiusMeters={LISTING_APPROXIMATION_METERS} />
          ) : (
            <PinMarker kind="driveway" lat={lat} lng={lng} label={title} />
          )}
        </MapThumbnail>
        <AppText variant="secondary">
          {address ?? "You get the exact address once you've paid."}
        </AppText>
      </Section>
      {!listing.isOwn && (
        <FlagButton label="Flag this listing" targetType="listing" targetId={id} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.tiny } });
