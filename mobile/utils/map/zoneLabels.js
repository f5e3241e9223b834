import { decodeCellBbox } from '@curbloop/domain/map/cells.js';
import { isInsideBbox } from '@curbloop/domain/map/geometry.js';

// Fractions of the zone's width or height, in order of preference.
const LABEL_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
const CLEARANCE_FRACTION = 0.15;

/** A position near the zone's centre that, if possible, is inside `bbox` and clear of `pins`. */
export function findZoneLabelPosition(zoneId, pins, bbox) {
  const { west, south, east, north } = decodeCellBbox(zoneId);
  const widthDegrees = east - west;
  const heightDegrees = north - south;
  const positions = LABEL_FRACTIONS.flatMap((latFraction) =>
    LABEL_FRACTIONS.map((lngFraction) => ({
      lat: south + heightDegrees * latFraction,
      lng: west + widthDegrees * lngFraction,
    })),
  );

  function isClear({ lat, lng }) {
    return pins.every(
      (pin) =>
        Math.abs(pin.lat - lat) > heightDegrees * CLEARANCE_FRACTION ||
        Math.abs(pin.lng - lng) > widthDegrees * CLEARANCE_FRACTION,
    );
  }

  const visiblePositions = positions.filter((position) => isInsideBbox(position, bbox));
  return visiblePositions.find(isClear) ?? visiblePositions[0] ?? positions[0];
}
