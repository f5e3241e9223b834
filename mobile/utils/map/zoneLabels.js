import { decodeCellBbox } from '@curbloop/domain/map/cells.js';
import { isInsideBbox } from '@curbloop/domain/map/geometry.js';
import { MARKER_SIZE, measureScreenOffset } from './markerGroups.js';

// Fractions of the zone's width or height, in order of preference.
const LABEL_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];
const LABEL_WIDTH = 88;
const LABEL_HEIGHT = 24;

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

/** A position near the zone's centre that, if possible, is inside `centralBbox` and clear of `pins`. */
export function findZoneLabelPosition(zoneId, { pins, centralBbox, zoom }) {
  const positions = listGridPositions(decodeCellBbox(zoneId));
  const centralPositions = positions.filter((position) => isInsideBbox(position, centralBbox));
  const clearPosition = centralPositions.find(
    (position) => !pins.some((pin) => isCoveredByPin(position, pin, zoom)),
  );
  return clearPosition ?? centralPositions[0] ?? positions[0];
}
