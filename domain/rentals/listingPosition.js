import { decodeCellBbox, encodeCell } from '../map/cells.js';
import { calculateBboxCenter, calculateDistanceMeters, offsetPosition } from '../map/geometry.js';

/** The exact pin is within this distance of the approximate one. */
export const LISTING_APPROXIMATION_METERS = 130;

// No point of a geohash cell of this length is more than 109 m from the cell's centre.
const CELL_PRECISION = 7;
// Keeps the pins of one cell apart on the map.
const MAX_JITTER_METERS = 20;

function getCellCenter(position) {
  return calculateBboxCenter(decodeCellBbox(encodeCell(position, CELL_PRECISION)));
}

/**
 * The position that the public sees: a random point near the centre of the pin's grid cell. The
 * average of many such points, from edits or from listings at one address, is that centre and not
 * the pin.
 *
 * @param {{ lat: number, lng: number }[]} publishedPositions The approximate positions of the host's
 *   listings. Their cells take precedence, because a second cell would place the pin on a boundary.
 */
export function chooseApproximatePosition(pin, publishedPositions) {
  const center = [...publishedPositions, pin]
    .map(getCellCenter)
    .find(
      (candidate) =>
        calculateDistanceMeters(candidate, pin) <= LISTING_APPROXIMATION_METERS - MAX_JITTER_METERS,
    );
  return offsetPosition(center, MAX_JITTER_METERS * Math.sqrt(Math.random()), 360 * Math.random());
}
