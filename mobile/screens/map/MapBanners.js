import { SECOND_MS } from '@curbloop/domain/time.js';
import { Linking } from 'react-native';
import { Banner } from '../../components/feedback/Banner.js';
import { usePosition } from '../../context/PositionContext.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatAge } from '../../utils/format.js';

export function OfflineBanner({ isOnline, viewport, onRetry }) {
  const nowMs = useServerTime(5 * SECOND_MS);
  return (
    <Banner
      icon="cloud-offline-outline"
      title={isOnline ? "Can't reach Curbloop" : "You're offline"}
      message={
        viewport ? `Map updated ${formatAge(viewport.serverTime, nowMs)}` : 'No saved map yet'
      }
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

/** Explains why the report buttons are disabled, when the location permission is the reason. */
export function LocationBanner() {
  const { permission, requestPermission } = usePosition();
  if (!['approximate', 'denied', 'blocked'].includes(permission)) return null;

  const canAskAgain = permission === 'denied';
  return (
    <Banner
      icon="location-outline"
      title={permission === 'approximate' ? 'Precise location is off' : 'Location is off'}
      message="Reporting needs it."
      actionLabel={canAskAgain ? 'Allow' : 'Settings'}
      onAction={canAskAgain ? requestPermission : () => Linking.openSettings()}
    />
  );
}
