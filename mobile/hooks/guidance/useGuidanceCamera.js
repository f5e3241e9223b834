import { SECOND_MS } from '@curbloop/domain/time.js';
import { useEffect, useRef, useState } from 'react';
import { createRegion, toLatLng } from '../../utils/map/regions.js';

const INITIAL_RADIUS_METERS = 250;
// `right` keeps the destination's pin clear of the map's two buttons.
const OVERVIEW_PADDING = { top: 56, right: 128, bottom: 24, left: 40 };
// Google Maps reads `zoom`, and Apple Maps reads `altitude` in meters.
const CAMERAS = {
  drive: { pitch: 45, zoom: 17, altitude: 450 },
  walk: { pitch: 0, zoom: 18, altitude: 400 },
};

/** Keeps `remainder.position` centred and the way ahead upward, until the user pans. */
export function useGuidanceCamera({ destination, mode, remainder }) {
  const mapRef = useRef(null);
  const [initialRegion] = useState(() =>
    createRegion(remainder?.position ?? destination, INITIAL_RADIUS_METERS),
  );
  const [isReady, setIsReady] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const { lat, lng } = remainder?.position ?? destination;
  const heading = remainder?.bearingDegrees ?? 0;

  useEffect(() => {
    if (!isReady || !isFollowing) return;
    // One animation lasts until the next fix, so the movement is continuous.
    mapRef.current.animateCamera(
      { ...CAMERAS[mode], center: toLatLng({ lat, lng }), heading },
      { duration: SECOND_MS },
    );
  }, [isReady, isFollowing, mode, lat, lng, heading]);

  return {
    mapProps: {
      ref: mapRef,
      initialRegion,
      // Apple Maps ignores the camera's heading and pitch without these.
      pitchEnabled: true,
      rotateEnabled: true,
      onMapReady: () => setIsReady(true),
      onPanDrag: () => setIsFollowing(false),
    },
    isFollowing,
    followUser: () => setIsFollowing(true),
    showOverview() {
      setIsFollowing(false);
      // Off the route, the user's position is not one of the line's points.
      const positions = [remainder.position, ...remainder.points, destination];
      mapRef.current.fitToCoordinates(positions.map(toLatLng), {
        edgePadding: OVERVIEW_PADDING,
      });
    },
  };
}
