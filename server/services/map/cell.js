import { scoreZone, sumReports } from '@curbloop/domain/map/zones.js';
import { createPinSet } from './pinSet.js';

function createSnapshot(allPins, nowMs) {
  const livePins = allPins.filter((pin) => pin.expiresAtMs > nowMs);
  const reports = livePins.filter((pin) => pin.layer === 'reports');
  return {
    timeMs: nowMs,
    expiresAtMs: livePins.reduce((timeMs, pin) => Math.min(timeMs, pin.expiresAtMs), Infinity),
    reportSums: sumReports(reports, nowMs),
    pinSet: createPinSet(livePins.filter((pin) => pin.json)),
  };
}

/** A loaded cell. Reads share its totals, which are recomputed when one of its pins expires. */
export function createCell(id, allPins) {
  let snapshot;

  function getSnapshot(nowMs) {
    const isCurrent = snapshot && nowMs >= snapshot.timeMs && nowMs < snapshot.expiresAtMs;
    if (!isCurrent) snapshot = createSnapshot(allPins, nowMs);
    return snapshot;
  }

  return {
    pinCount: allPins.length,
    getZone(nowMs) {
      const { reportSums } = getSnapshot(nowMs);
      return reportSums && scoreZone(id, reportSums, nowMs);
    },
    getPinSet: (nowMs) => getSnapshot(nowMs).pinSet,
  };
}
