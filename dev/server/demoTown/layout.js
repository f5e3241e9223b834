import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { GRID_RADIUS } from './plan.js';

const TOWN_RADIUS_METERS = 1500;
const ROTATION_DEGREES = 9;
const CORNER_ROUNDING = 0.22;
const BEND_METERS = 65;

/** Maps -1..1 onto itself so that blocks are smaller in the centre than at the edge. */
function stretchOutskirts(fraction) {
  return fraction * (0.8 + 0.2 * Math.abs(fraction));
}

/** The position of a point of the plan's grid. `column` and `row` may be fractions. */
export function locateGridPoint(center, [column, row]) {
  const x = stretchOutskirts(column / GRID_RADIUS);
  const y = stretchOutskirts(row / GRID_RADIUS);
  // Streets are straight in the centre and wind more toward the edge.
  const bendMeters = BEND_METERS * Math.min(1, 1.6 * Math.hypot(x, y));
  const eastMeters =
    TOWN_RADIUS_METERS * x * (1 - CORNER_ROUNDING * y ** 2) + bendMeters * Math.sin(5 * y + 2 * x);
  const northMeters =
    TOWN_RADIUS_METERS * y * (1 - CORNER_ROUNDING * x ** 2) +
    bendMeters * Math.sin(1 - 4.5 * x + y);
  const bearingDegrees = (Math.atan2(eastMeters, northMeters) * 180) / Math.PI + ROTATION_DEGREES;
  return offsetPosition(center, Math.hypot(eastMeters, northMeters), bearingDegrees);
}
