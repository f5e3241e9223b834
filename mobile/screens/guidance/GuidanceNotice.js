import { isFixUsable } from '@curbloop/domain/guidance/progress.js';
import { Linking } from 'react-native';
import { Button } from '../../components/controls/Button.js';
import { Notice, OfflineNotice } from '../../components/feedback/Notice.js';
import { usePosition } from '../../context/PositionContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

/** The most serious limit on the directions, if there is one. */
export function GuidanceNotice({ progress: { course, needsNewRoute }, isRouteFailing }) {
  const { permission, fix, requestPermission } = usePosition();
  const isOnline = useIsOnline();

  if (permission === 'undetermined' || permission === 'denied') {
    return <Button label="Allow location" onPress={requestPermission} />;
  }
  if (permission === 'blocked' || permission === 'approximate') {
    return <Button label="Open phone settings" onPress={() => Linking.openSettings()} />;
  }
  const isRouteNeeded = !course.route || needsNewRoute;
  if (isRouteNeeded && !isOnline) return <OfflineNotice action="get a route" />;
  if (isRouteNeeded && isRouteFailing) {
    return <Notice tone="warning" message="We couldn't get a route. We'll keep trying." />;
  }
  if (fix && !isFixUsable(fix)) {
    return <Notice tone="warning" message="Your GPS signal is weak, so directions are paused." />;
  }
  if (course.route?.isEstimate) {
    return <Notice message="We have no street directions here. The line and time are estimates." />;
  }
  return null;
}
