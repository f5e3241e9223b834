import { countRemainingSpaces } from '@curbloop/domain/parking/outcomes.js';

/** Every viewer gets the same report, without its author. `spaces` leaves out the used ones. */
export function serializeReport(report) {
  const { id, lat, lng, geohash, type, createdAt, expiresAt } = report;
  const spaces = report.spaces === null ? null : countRemainingSpaces(report);
  return { id, lat, lng, geohash, type, spaces, createdAt, expiresAt };
}
