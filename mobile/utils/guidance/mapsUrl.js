import { formatCoordinates } from '@curbloop/domain/map/geometry.js';
import { Platform } from 'react-native';

/** A link to directions in the phone's maps app. Without that app, it opens in the browser. */
export function createMapsUrl(destination, mode) {
  const coordinates = formatCoordinates(destination);
  const isWalk = mode === 'walk';
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=${isWalk ? 'w' : 'd'}`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=${isWalk ? 'walking' : 'driving'}`;
}
