import { REPORT_LIFETIME_MS } from '@curbloop/domain/map/reports.js';
import { calculateZone } from '@curbloop/domain/map/zones.js';
import { toEpochMs } from '@curbloop/domain/time.js';

function getExpiryMs({ expiresAt }) {
  return expiresAt ? toEpochMs(expiresAt) : Number.MAX_SAFE_INTEGER;
}

export function isExpired(pin, nowMs) {
  return getExpiryMs(pin) <= nowMs;
}

/** One list of pins, each with its `layer`, in the order in which they expire. */
export function listPinsByExpiry(pinsByLayer) {
  return Object.entries(pinsByLayer)
    .flatMap(([layer, pins = []]) => pins.map((pin) => ({ ...pin, layer })))
    .sort((first, second) => getExpiryMs(first) - getExpiryMs(second));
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

/** A cluster does not say when its pins expire, so it lasts as long as a report does. */
export function hasLiveClusters(viewport, nowMs) {
  return toEpochMs(viewport.serverTime) + REPORT_LIFETIME_MS > nowMs;
}
