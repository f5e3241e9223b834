import { PIN_LAYERS } from '@curbloop/domain/map/layers.js';
import { REPORT_LIFETIME_MS } from '@curbloop/domain/map/reports.js';
import { calculateZone } from '@curbloop/domain/map/zones.js';
import { toEpochMs } from '@curbloop/domain/time.js';

/** The pins of a `GET /map` response that have not expired since, each with its `layer`. */
export function listLivePins(viewport, nowMs) {
  return PIN_LAYERS.flatMap((layer) => viewport[layer].map((pin) => ({ ...pin, layer }))).filter(
    (pin) => !pin.expiresAt || toEpochMs(pin.expiresAt) > nowMs,
  );
}

function ageZone(zone, allReports, nowMs) {
  const reports = allReports
    .filter((report) => report.geohash === zone.id)
    .map(({ type, expiresAt }) => ({ type, expiresAtMs: toEpochMs(expiresAt) }));
  if (reports.length === zone.reportCount) return calculateZone(zone.id, reports, nowMs);
  // Without all of its reports the zone cannot be rescored, so it lasts as long as its newest one.
  return toEpochMs(zone.updatedAt) + REPORT_LIFETIME_MS > nowMs ? zone : null;
}

/** The zones of a `GET /map` response as they stand at `nowMs`. */
export function listLiveZones(viewport, nowMs) {
  return viewport.zones.map((zone) => ageZone(zone, viewport.reports, nowMs)).filter(Boolean);
}
