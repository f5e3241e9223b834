import { decodeCellBbox } from '@curbloop/domain/map/cells.js';

// Fractions of the zone's width or height, in order of preference.
const LABEL_FRACTIONS = [0.5, 0.2, 0.8];
const CLEARANCE_FRACTION = 0.2;

/** The centre of the zone or, if a pin would cover the label there, a clear position inside it. */
export function findZoneLabelPosition(zoneId, pins) {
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

  return positions.find(isClear) ?? positions[0];
}
