import * as z from 'zod';
import { timestampSchema } from '../schemas.js';
import { REPORT_LIFETIME_MS } from './reports.js';

const OCCUPANCY_VALUES = { empty: 0, busy: 0.5, full: 1 };
const MIN_YELLOW_SCORE = 0.34;
const MIN_RED_SCORE = 0.67;

export function classifyZoneScore(score) {
  if (score < MIN_YELLOW_SCORE) return 'green';
  if (score < MIN_RED_SCORE) return 'yellow';
  return 'red';
}

/**
 * Scores one cell from its reports.
 *
 * @param {string} id The cell's geohash.
 * @param {{ type: string, expiresAtMs: number }[]} reports May include expired reports.
 * @param {number} nowMs
 * @returns The zone, or null when no report is live and the occupancy is unknown.
 */
export function calculateZone(id, reports, nowMs) {
  let weightSum = 0;
  let weightedValueSum = 0;
  let reportCount = 0;
  let lastExpiryMs = 0;
  for (const { type, expiresAtMs } of reports) {
    // The remaining lifetime is proportional to 1 - age / lifetime, and sums without rounding.
    const weight = expiresAtMs - nowMs;
    if (weight <= 0) continue;
    weightSum += weight;
    weightedValueSum += weight * OCCUPANCY_VALUES[type];
    reportCount += 1;
    lastExpiryMs = Math.max(lastExpiryMs, expiresAtMs);
  }
  if (reportCount === 0) return null;

  const score = weightedValueSum / weightSum;
  const updatedAt = new Date(lastExpiryMs - REPORT_LIFETIME_MS).toISOString();
  return { id, occupancy: classifyZoneScore(score), score, reportCount, updatedAt };
}

export const zoneSchema = z.object({
  id: z.string(),
  occupancy: z.enum(['green', 'yellow', 'red']),
  score: z.number(),
  reportCount: z.int(),
  updatedAt: timestampSchema,
});
