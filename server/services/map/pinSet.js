import { groupByGridSquare } from './pinGroups.js';

/** A fixed list of pins. Reads share its groups, which are computed once for each grid size. */
export function createPinSet(pins) {
  const groupsByGrid = new Map();
  return {
    pins,
    listGroups(gridDegrees) {
      if (!groupsByGrid.has(gridDegrees)) {
        groupsByGrid.set(gridDegrees, groupByGridSquare(pins, gridDegrees));
      }
      return groupsByGrid.get(gridDegrees);
    },
  };
}
