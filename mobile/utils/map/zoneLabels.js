import { decodeCellBbox } from '@curbloop/domain/map/cells.js';
import { MARKER_SIZE, measureScreenOffset } from './markerGroups.js';

// Fractions of the zone's width or height, in order of preference.
const LABEL_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];
const LABEL_WIDTH = 88;
const LABEL_HEIGHT = 24;
// No control covers the map within this many points of the view's centre.
const UNCOVERED_RADIUS = 120;

function listGridPositions({ west, south, east, north }) {
  return LABEL_FRACTIONS.flatMap((latFraction) =>
    LABEL_FRACTIONS.map((lngFraction) => ({
      lat: south + (north - south) * latFraction,
      lng: west + (east - west) * lngFraction,
    })),
  );
}

/** A label is centred on its position, and a pin stands above its own. */
function isCoveredByPin(position, pin, zoom) {
  const { x, y } = measureScreenOffset(position, pin, zoom);
  return (
    Math.abs(x) < (LABEL_WIDTH + MARKER_SIZE) / 2 &&
    Math.abs(y + MARKER_SIZE / 2) < (LABEL_HEIGHT + MARKER_SIZE) / 2
  );
}

/** How many points `position` lies outside the uncovered part of the view. */
function measureOverflow(position, center, zoom) {
  const { x, y } = measureScreenOffset(center, position, zoom);
  return Math.max(0, Math.hypot(x, y) - UNCOVERED_RADIUS);
}

/** A position in the zone that, if possible, is near the view's `center` and clear of `pins`. */
export function findZoneLabelPosition(zoneId, { pins, center, zoom }) {
  const positions = listGridPositions(decodeCellBbox(zoneId)).sort(
    (first, second) => measureOverflow(first, center, zoom) - measureOverflow(second, center, zoom),
  );
  // The user's location or their destination is usually at the centre.
  const markers = [center, ...pins];
  const clearPosition = positions.find(
    (position) => !markers.some((marker) => isCoveredByPin(position, marker, zoom)),
  );
  return clearPosition ?? positions[0];
}
