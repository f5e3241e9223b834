import { memo } from 'react';
import { useAdapters } from '../../context/AdaptersContext.js';

const PIN_HEIGHT = 46;
const PIN_IMAGES = {
  empty: require('../../assets/pins/empty.png'),
  busy: require('../../assets/pins/busy.png'),
  full: require('../../assets/pins/full.png'),
  offer: require('../../assets/pins/offer.png'),
  driveway: require('../../assets/pins/driveway.png'),
  info: require('../../assets/pins/info.png'),
  lot: require('../../assets/pins/lot.png'),
  car: require('../../assets/pins/car.png'),
  destination: require('../../assets/pins/destination.png'),
};

// Google Maps positions a marker by `anchor`, and Apple Maps by `centerOffset`.
const TIP_ANCHOR = { x: 0.5, y: 1 };
const TIP_OFFSET = { x: 0, y: -PIN_HEIGHT / 2 };

/** @param {string} props.kind A key of `PIN_IMAGES`. `onPress` receives `id`. */
export const PinMarker = memo(function PinMarker({ id, kind, lat, lng, label, onPress }) {
  const { Marker } = useAdapters().maps;
  return (
    <Marker
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      image={PIN_IMAGES[kind]}
      anchor={TIP_ANCHOR}
      centerOffset={TIP_OFFSET}
      tracksViewChanges={false}
      // A car is never part of a cluster, so a pin or a price at its position would hide it.
      zIndex={kind === 'car' ? 4 : 2}
      onPress={() => onPress?.(id)}
    />
  );
});
