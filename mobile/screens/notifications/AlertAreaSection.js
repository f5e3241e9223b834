import { NOTIFICATION_RADIUS_METERS } from '@curbloop/domain/notifications/limits.js';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/content/ListRow.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice } from '../../components/feedback/Notice.js';
import { Section } from '../../components/layout/Section.js';
import { ApproximateArea } from '../../components/map/ApproximateArea.js';
import { MapThumbnail } from '../../components/map/MapThumbnail.js';
import { PinMarker } from '../../components/map/PinMarker.js';
import { UserMarker } from '../../components/map/UserMarker.js';
import { useSavePosition } from '../../hooks/notifications/useNotificationSettings.js';
import { useReverseGeocodeQuery } from '../../hooks/search/useReverseGeocode.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

const THUMBNAIL_RADIUS_METERS = 1.1 * NOTIFICATION_RADIUS_METERS.offer;

function AreaThumbnail({ savedPosition, types }) {
  const { lat, lng, isPinned } = savedPosition;
  return (
    <MapThumbnail center={savedPosition} radiusMeters={THUMBNAIL_RADIUS_METERS}>
      {types.map((type) => (
        <ApproximateArea
          key={type}
          center={savedPosition}
          radiusMeters={NOTIFICATION_RADIUS_METERS[type]}
        />
      ))}
      {isPinned ? (
        <PinMarker kind="destination" lat={lat} lng={lng} label="Pinned place" />
      ) : (
        <UserMarker lat={lat} lng={lng} />
      )}
    </MapThumbnail>
  );
}

function describeArea(savedPosition, address) {
  if (!savedPosition) {
    return {
      icon: 'location-outline',
      title: 'No area yet',
      subtitle: 'Open the Map with location on, or pin a place.',
    };
  }
  if (savedPosition.isPinned) {
    return {
      icon: 'pin-outline',
      title: address?.label ?? 'Pinned place',
      subtitle: 'Alerts stay here wherever you go.',
    };
  }
  return {
    icon: 'navigate-outline',
    title: 'Follows you',
    subtitle: 'It moves while the Map is open. We keep one point and no history.',
  };
}

/** @param {string[]} props.types The nearby types whose ranges are drawn. */
export function AlertAreaSection({ savedPosition, types }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isPinned = Boolean(savedPosition?.isPinned);
  const { data: address } = useReverseGeocodeQuery(isPinned ? savedPosition : null);
  const unpinMutation = useSavePosition();

  return (
    <Section title="Alert area">
      {savedPosition && <AreaThumbnail savedPosition={savedPosition} types={types} />}
      <ListRow {...describeArea(savedPosition, address)} />
      <ErrorNotice error={unpinMutation.error} />
      <Button
        label={isPinned ? 'Change the place' : 'Pin a place'}
        variant="secondary"
        disabled={!isOnline}
        onPress={() => navigation.navigate('AlertArea', { savedPosition })}
      />
      {isPinned && (
        <Button
          label="Follow me instead"
          variant="text"
          disabled={!isOnline}
          isLoading={unpinMutation.isPending}
          onPress={() => unpinMutation.mutate({ ...savedPosition, isPinned: false })}
        />
      )}
    </Section>
  );
}
