import { calculateDistanceMeters, calculateLongitudeSpan } from '@curbloop/domain/map/geometry.js';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {
  addPaddingToRegion,
  createRegion,
  fromLatLng,
  getRegionBbox,
  toLatLng,
} from '../../utils/map/regions.js';

const NEIGHBORHOOD_RADIUS_METERS = 450;
const ZOOM_FACTOR = 3;
// Apple Maps throws on a region that is larger than the globe.
const MAX_SPAN_DEGREES = 60;
// A stationary phone's fix drifts by less than this.
const MIN_FOLLOW_DISTANCE_METERS = 15;

/**
 * The camera of a map. It follows `fix` until the user pans or zooms, or the app moves it elsewhere.
 *
 * @param {object} [mapPadding] For a full-screen map: the edges that controls cover. Apple's and
 *   Google's legal marks and the map's centre stay inside them.
 */
export function useMapCamera(initialCenter, fix, mapPadding) {
  const mapRef = useRef(null);
  const { height } = useWindowDimensions();
  const [initialRegion] = useState(() => createRegion(initialCenter, NEIGHBORHOOD_RADIUS_METERS));
  const [region, setRegion] = useState(initialRegion);
  const [targetRegion, setTargetRegion] = useState(null);
  const [isReady, setIsReady] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const center = useMemo(() => fromLatLng(region), [region]);
  const { top = 0, bottom = 0 } = mapPadding ?? {};

  const centerOnPosition = useLatestCallback((position) => {
    if (calculateDistanceMeters(center, position) >= MIN_FOLLOW_DISTANCE_METERS) {
      mapRef.current.animateCamera({ center: toLatLng(position) });
    }
  });

  // The native map ignores a command until it is ready.
  useEffect(() => {
    if (isReady && isFollowing && fix) centerOnPosition(fix);
  }, [isReady, isFollowing, fix, centerOnPosition]);

  useEffect(() => {
    if (isReady && targetRegion) mapRef.current.animateToRegion(targetRegion);
  }, [isReady, targetRegion]);

  const showPosition = useCallback((position, radiusMeters = NEIGHBORHOOD_RADIUS_METERS) => {
    setIsFollowing(false);
    setTargetRegion(createRegion(position, radiusMeters));
  }, []);

  const bbox = useMemo(
    () => getRegionBbox(addPaddingToRegion(region, { top, bottom }, height)),
    [region, top, bottom, height],
  );

  function scaleRegion(position, factor) {
    setIsFollowing(false);
    setTargetRegion({
      ...toLatLng(position),
      latitudeDelta: Math.min(region.latitudeDelta * factor, MAX_SPAN_DEGREES),
      longitudeDelta: Math.min(calculateLongitudeSpan(bbox) * factor, MAX_SPAN_DEGREES),
    });
  }

  return {
    bbox,
    center,
    mapProps: {
      ref: mapRef,
      initialRegion,
      mapPadding,
      onMapReady: () => setIsReady(true),
      onPanDrag: () => setIsFollowing(false),
      onDoublePress: () => setIsFollowing(false),
      // A pinch has no event of its own, and Apple Maps never sets `isGesture`.
      onTouchStart({ nativeEvent }) {
        if (nativeEvent.touches.length > 1) setIsFollowing(false);
      },
      onRegionChangeComplete: (newRegion) => setRegion(newRegion),
    },
    showPosition,
    followUser() {
      showPosition(fix);
      setIsFollowing(true);
    },
    zoomIn: (position) => scaleRegion(position, 1 / ZOOM_FACTOR),
    zoomOut: () => scaleRegion(center, ZOOM_FACTOR),
  };
}
