import { countRemainingSpaces } from '@curbloop/domain/parking/outcomes.js';

/** A report as anyone may see it, without its author. `spaces` leaves out the used ones. */
export function serializeReport(report) {
  const { id, lat, lng, geohash, type, createdAt, expiresAt } = report;
  const spaces = report.spaces === null ? null : countRemainingSpaces(report);
  return { id, lat, lng, geohash, type, spaces, createdAt, expiresAt };
}

/** A report as its author sees it. An unflagged report has no `flagCount`. */
export function serializeOwnReport(report) {
  const { userId, flagCount, hidden } = report;
  return { ...serializeReport(report), userId, flags: flagCount ?? 0, hidden };
}
