import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { rankParkingOptions } from '@curbloop/domain/parking/ranking.js';
import { describePosition } from '../mapData/geocoding/reverse.js';
import { listCandidates, listLotCorners } from './candidates.js';

export const SHORTLIST_SIZE = 10;
const SHORT_WALK_SECONDS = 10 * 60;
const MAX_FALLBACK_WALKS = 50;
const MAX_FALLBACK_DRIVES = 3;
// A routed walk starts and ends on a path, so it can be this much shorter than the straight line.
const SNAP_ALLOWANCE_SECONDS = 90;

// Speeds along the straight line. They are high, so that the shortlist drops no feasible option.
const BEST_DRIVE_METERS_PER_SECOND = 20;
const BEST_WALK_METERS_PER_SECOND = 1.4;

function addBestCaseTimes(candidate, { origin, destination }) {
  return {
    ...candidate,
    driveSeconds: calculateDistanceMeters(origin, candidate) / BEST_DRIVE_METERS_PER_SECOND,
    walkSeconds: calculateDistanceMeters(candidate, destination) / BEST_WALK_METERS_PER_SECOND,
  };
}

/** The best of each type, then the second best of each, and so on, so that every type is listed. */
function selectShortlist(rankedCandidates) {
  const countsByType = {};
  return rankedCandidates
    .map((candidate) => {
      countsByType[candidate.type] = (countsByType[candidate.type] ?? 0) + 1;
      return { candidate, rankInType: countsByType[candidate.type] };
    })
    .sort((first, second) => first.rankInType - second.rankInType)
    .slice(0, SHORTLIST_SIZE)
    .map(({ candidate }) => candidate);
}

async function measureFrom(context, origin, destinations, mode) {
  const [row] = await context.routePlanner.measureTravelTimes({
    origins: [origin],
    destinations,
    mode,
  });
  return row;
}

/** Replaces the best-case times with routed ones, and drops the candidates that no path reaches. */
async function measureCandidates(context, candidates, { origin, destination }) {
  const [drives, walks] = await Promise.all([
    measureFrom(context, origin, candidates, 'drive'),
    measureFrom(context, destination, candidates, 'walk'),
  ]);
  return candidates
    .map((candidate, index) => ({ candidate, drive: drives[index], walk: walks[index] }))
    .filter(({ drive, walk }) => drive && walk)
    .map(({ candidate, drive, walk }) => ({
      ...candidate,
      driveSeconds: drive.durationSeconds,
      walkSeconds: walk.durationSeconds,
      isEstimate: drive.isEstimate || walk.isEstimate,
    }));
}

function isLotWithin(option, walkSeconds) {
  return option.type === 'public_lot' && option.walkSeconds <= walkSeconds;
}

function hasNearbyLot(options) {
  return options.some((option) => isLotWithin(option, SHORT_WALK_SECONDS));
}

/** The car parks among `candidates` that are a short walk away. Walks are cheaper to route. */
async function findFallbackLots(context, candidates, trip) {
  const lots = candidates
    .filter((candidate) => isLotWithin(candidate, SHORT_WALK_SECONDS + SNAP_ALLOWANCE_SECONDS))
    .slice(0, MAX_FALLBACK_WALKS);
  const walks = await measureFrom(context, trip.destination, lots, 'walk');
  const nearestLots = lots
    .map((lot, index) => ({ ...lot, walkSeconds: walks[index]?.durationSeconds ?? Infinity }))
    .filter((lot) => isLotWithin(lot, SHORT_WALK_SECONDS))
    .sort((first, second) => first.walkSeconds - second.walkSeconds)
    .slice(0, MAX_FALLBACK_DRIVES);
  return measureCandidates(context, nearestLots, trip);
}

async function addStreet(context, option) {
  if (option.street !== undefined) return option;
  const address = await describePosition(context, option);
  return { ...option, street: address?.street ?? null };
}

/** `parkingOptionSchema` values, best first. Routing covers a bounded number of candidates. */
export async function listParkingOptions(context, user, query) {
  const { origin, destination = origin, durationMinutes } = query;
  const trip = { origin, destination, durationMinutes, nowMs: context.clock.now().getTime() };
  const candidates = (await listCandidates(context, user, trip)).map((candidate) =>
    addBestCaseTimes(candidate, trip),
  );
  const shortlist = selectShortlist(rankParkingOptions(candidates, trip));
  let options = await measureCandidates(context, shortlist, trip);

  // The car parks that are nearest in a straight line can all be across a river or a railway.
  if (!hasNearbyLot(options)) {
    const otherCandidates = candidates.filter((candidate) => !shortlist.includes(candidate));
    options.push(...(await findFallbackLots(context, otherCandidates, trip)));
  }
  // The centre of a large car park can be out of range, or on no footpath, while a corner is near.
  if (!hasNearbyLot(options)) {
    const corners = (await listLotCorners(context, destination)).map((corner) =>
      addBestCaseTimes(corner, trip),
    );
    const lots = await findFallbackLots(context, corners, trip);
    options = [...options.filter(({ id }) => !lots.some((lot) => lot.id === id)), ...lots];
  }
  return Promise.all(rankParkingOptions(options, trip).map((option) => addStreet(context, option)));
}
