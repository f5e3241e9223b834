import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import { createRegion, fromLatLng, toLatLng } from '../../utils/map/regions.js';
import { Icon } from '../content/Icon.js';
import { Tag } from '../content/Tag.js';
import { useIsShortScreen } from '../layout/useIsShortScreen.js';
import { BaseMap } from './BaseMap.js';

const INITIAL_RADIUS_METERS = 90;
// The native map rounds its centre, so a smaller difference is not a move.
const MIN_MOVE_METERS = 1;

/** Picks a `{ lat, lng }` by dragging the map under a fixed reticle. */
export function PinPicker({ value, caption, onChange }) {
  const isShortScreen = useIsShortScreen();
  const mapRef = useRef(null);
  const centerRef = useRef(value);
  const [initialRegion] = useState(() => createRegion(value, INITIAL_RADIUS_METERS));
  const { lat, lng } = value;

  useEffect(() => {
    if (calculateDistanceMeters(centerRef.current, { lat, lng }) < MIN_MOVE_METERS) return;
    centerRef.current = { lat, lng };
    mapRef.current.setCamera({ center: toLatLng({ lat, lng }) });
  }, [lat, lng]);

  function handleRegionChange(region) {
    const center = fromLatLng(region);
    if (calculateDistanceMeters(centerRef.current, center) < MIN_MOVE_METERS) return;
    centerRef.current = center;
    onChange(center);
  }

  return (
    <View style={[styles.frame, { height: isShortScreen ? 160 : 220 }]}>
      <BaseMap
        ref={mapRef}
        testID="pin-picker"
        initialRegion={initialRegion}
        onRegionChangeComplete={handleRegionChange}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Icon name="locate-outline" size={44} />
        <View style={styles.centerDot} />
        <View style={styles.caption}>
          <Tag label={caption} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  centerDot: {
    position: 'absolute',
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.primary,
  },
  caption: { position: 'absolute', top: spacing.small },
});
