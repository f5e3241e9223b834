import * as z from 'zod';
import { timestampSchema } from '../schemas.js';
import { REPORT_LIFETIME_MS } from './reports.js';

const OCCUPANCY_VALUES = { empty: 0, busy: 0.5, full: 1 };
const MIN_YELLOW_SCORE = 0.34;
const MIN_RED_SCORE = 0.67;

export const OCCUPANCY_LABELS = {
  green: 'Spaces free',
  yellow: 'Busy area',
  red: 'Full area',
  unknown: 'No recent reports',
};

export function classifyZoneScore(score) {
  if (score < MIN_YELLOW_SCORE) return 'green';
  if (score < MIN_RED_SCORE) return 'yellow';
  return 'red';
}

/**
 * Sums the reports that are live at `timeMs`, for `scoreZone`.
 *
 * @param {{ type: string, expiresAtMs: number }[]} reports May include expired reports.
 * @returns Null when no report is live.
 */
export function sumReports(reports, timeMs) {
  let weightSum = 0;
  let valueSum = 0;
  let weightedValueSum = 0;
  let reportCount = 0;
  let lastExpiryMs = 0;
  for (const { type, expiresAtMs } of reports) {
    // The remaining lifetime is proportional to 1 - age / lifetime, and sums without rounding.
    const weight = expiresAtMs - timeMs;
    if (weight <= 0) continue;
    const value = OCCUPANCY_VALUES[type];
    weightSum += weight;
    valueSum += value;
    weightedValueSum += weight * value;
    reportCount += 1;
    lastExpiryMs = Math.max(lastExpiryMs, expiresAtMs);
  }
  if (reportCount === 0) return null;

  const updatedAt = new Date(lastExpiryMs - REPORT_LIFETIME_MS).toISOString();
  return { timeMs, weightSum, valueSum, weightedValueSum, reportCount, updatedAt };
}

/** Scores a cell from the result of `sumReports`, at any time before one of those reports expires. */
export function scoreZone(id, sums, nowMs) {
  const { weightSum, valueSum, weightedValueSum, reportCount, updatedAt } = sums;
  // Every weight has fallen by the same amount.
  const elapsedMs = nowMs - sums.timeMs;
  const score = (weightedValueSum - elapsedMs * valueSum) / (weightSum - elapsedMs * reportCount);
  return { id, occupancy: classifyZoneScore(score), score, reportCount, updatedAt };
}

/**
 * Scores one cell from its reports.
 *
 * @param {string} id The cell's geohash.
 * @returns The zone, or null when no report is live and the occupancy is unknown.
 */
export function calculateZone(id, reports, nowMs) {
  const sums = sumReports(reports, nowMs);
  return sums && scoreZone(id, sums, nowMs);
}

export const zoneSchema = z.object({
  id: z.string(),
  occupancy: z.enum(['green', 'yellow', 'red']),
  score: z.number(),
  reportCount: z.int(),
  updatedAt: timestampSchema,
});
