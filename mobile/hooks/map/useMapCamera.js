import { useCallback, useEffect, useRef, useState } from 'react';
import { createRegion, getRegionBbox, toLatLng } from '../../utils/map/regions.js';

const NEIGHBORHOOD_RADIUS_METERS = 550;
const CLUSTER_ZOOM_FACTOR = 3;

/** The Map's camera. It follows `fix` until the user pans or the app moves it elsewhere. */
export function useMapCamera(initialCenter, fix) {
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => createRegion(initialCenter, NEIGHBORHOOD_RADIUS_METERS));
  const [region, setRegion] = useState(initialRegion);
  const [isReady, setIsReady] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const { lat, lng } = fix ?? {};

  useEffect(() => {
    if (isReady && isFollowing && lat !== undefined)
      mapRef.current.animateCamera({ center: toLatLng({ lat, lng }) });
  }, [isReady, isFollowing, lat, lng]);

  const showPosition = useCallback((position) => {
    setIsFollowing(false);
    mapRef.current.animateToRegion(createRegion(position, NEIGHBORHOOD_RADIUS_METERS));
  }, []);

  return {
    bbox: getRegionBbox(region),
    mapProps: {
      ref: mapRef,
      initialRegion,
      onMapReady: () => setIsReady(true),
      onPanDrag: () => setIsFollowing(false),
      onRegionChangeComplete: (newRegion) => setRegion(newRegion),
    },
    showPosition,
    followUser() {
      showPosition(fix);
      setIsFollowing(true);
    },
    zoomIn(position) {
      setIsFollowing(false);
      mapRef.current.animateToRegion({
        ...toLatLng(position),
        latitudeDelta: region.latitudeDelta / CLUSTER_ZOOM_FACTOR,
        longitudeDelta: region.longitudeDelta / CLUSTER_ZOOM_FACTOR,
      });
    },
  };
}
