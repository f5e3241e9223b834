import { REPORT_LIFETIME_MS } from '../map/reports.js';
import { HOLD_DURATION_MS } from '../offers/limits.js';
import { SECOND_MS, toEpochMs } from '../time.js';
import { isUsableOption } from './options.js';

const MAX_WALK_SECONDS = 15 * 60;
const MAX_OFFER_LATENESS_SECONDS = 3 * 60;

const WALK_WEIGHT = 2;
const FAILURE_PENALTY_SECONDS = 10 * 60;
const BASE_FEE_SECONDS = 3 * 60;
const FEE_SECONDS_PER_STAY_MINUTE = 2;

const OFFER_FEE_FACTOR = 0.25;
const UNKNOWN_FEE_FACTOR = 0.5;

const OFFER_AVAILABILITY = 0.9;
const LARGE_LOT_AVAILABILITY = 0.8;
const OTHER_LOT_AVAILABILITY = 0.6;
const MIN_LARGE_LOT_CAPACITY = 100;

/** The seconds from the driver's arrival until `time`. Negative when `time` comes first. */
function calculateMarginSeconds(time, { driveSeconds }, nowMs) {
  return (toEpochMs(time) - nowMs) / SECOND_MS - driveSeconds;
}

function isFeasible(option, nowMs) {
  if (option.walkSeconds > MAX_WALK_SECONDS) return false;
  if (option.type === 'report') return calculateMarginSeconds(option.expiresAt, option, nowMs) > 0;
  if (option.type !== 'offer') return true;
  return (
    option.driveSeconds * SECOND_MS <= HOLD_DURATION_MS &&
    calculateMarginSeconds(option.leaveAt, option, nowMs) >= -MAX_OFFER_LATENESS_SECONDS
  );
}

/** The assumed probability that a space is there on arrival. */
function estimateAvailability(option, nowMs) {
  if (option.type === 'listing') return 1;
  if (option.type === 'offer') return OFFER_AVAILABILITY;
  if (option.type === 'public_lot') {
    return option.capacity >= MIN_LARGE_LOT_CAPACITY
      ? LARGE_LOT_AVAILABILITY
      : OTHER_LOT_AVAILABILITY;
  }

  const remainingMs = calculateMarginSeconds(option.expiresAt, option, nowMs) * SECOND_MS;
  const takenProbability = 1 - remainingMs / REPORT_LIFETIME_MS;
  return 1 - takenProbability ** (option.spaces ?? 1);
}

/** Prices are relative to the cheapest listing, which keeps the ranking independent of currency. */
function calculateFeeFactor(option, lowestPriceCents) {
  if (option.type === 'report') return 0;
  if (option.type === 'offer') return OFFER_FEE_FACTOR;
  if (option.type === 'listing') return option.costCents / lowestPriceCents;
  if (option.hasFee === null) return UNKNOWN_FEE_FACTOR;
  return option.hasFee ? 1 : 0;
}

function calculateScoreSeconds(option, { nowMs, durationMinutes, lowestPriceCents }) {
  const waitSeconds =
    option.type === 'offer'
      ? Math.max(0, calculateMarginSeconds(option.leaveAt, option, nowMs))
      : 0;
  const feeSeconds = BASE_FEE_SECONDS + FEE_SECONDS_PER_STAY_MINUTE * durationMinutes;
  return (
    option.driveSeconds +
    waitSeconds +
    WALK_WEIGHT * option.walkSeconds +
    feeSeconds * calculateFeeFactor(option, lowestPriceCents) +
    FAILURE_PENALTY_SECONDS * (1 - estimateAvailability(option, nowMs))
  );
}

/**
 * Drops the options that the driver cannot use in time, and sorts the others, best first. The score
 * is in seconds: drive + wait + 2 × walk + a fee penalty + the expected time lost if the space is
 * gone. Offers that the driver lacks the points for come last.
 *
 * @param {object[]} options `parkingOptionSchema` values.
 * @param {number} stay.nowMs When the drive starts.
 * @param {number} stay.durationMinutes
 */
export function rankParkingOptions(options, { nowMs, durationMinutes }) {
  const feasibleOptions = options.filter((option) => isFeasible(option, nowMs));
  const listings = feasibleOptions.filter((option) => option.type === 'listing');
  const lowestPriceCents = Math.min(...listings.map((listing) => listing.costCents));
  const rankedOptions = feasibleOptions
    .map((option) => ({
      option,
      scoreSeconds: calculateScoreSeconds(option, { nowMs, durationMinutes, lowestPriceCents }),
    }))
    .sort((first, second) => first.scoreSeconds - second.scoreSeconds)
    .map(({ option }) => option);
  return [
    ...rankedOptions.filter(isUsableOption),
    ...rankedOptions.filter((option) => !isUsableOption(option)),
  ];
}
