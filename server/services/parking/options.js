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

function listLotsByWalk(options, maxWalkSeconds) {
  return options
    .filter((option) => option.type === 'public_lot' && option.walkSeconds <= maxWalkSeconds)
    .sort((first, second) => first.walkSeconds - second.walkSeconds);
}

function keepFirstOfEachId(options) {
  return options.filter((option) => options.find(({ id }) => id === option.id) === option);
}

/**
 * Car parks that are a short walk away. The centre of a large one can be out of range, or on no
 * footpath, so its nearest corner is tried too. Walks come first because they are cheaper to route.
 */
async function findFallbackLots(context, candidates, trip) {
  const corners = (await listLotCorners(context, trip.destination)).map((corner) =>
    addBestCaseTimes(corner, trip),
  );
  const plausibleLots = listLotsByWalk(
    [...candidates, ...corners],
    SHORT_WALK_SECONDS + SNAP_ALLOWANCE_SECONDS,
  );
  const lots = plausibleLots.slice(0, MAX_FALLBACK_WALKS);
  const walks = await measureFrom(context, trip.destination, lots, 'walk');
  const walkedLots = lots.map((lot, index) => ({
    ...lot,
    walkSeconds: walks[index]?.durationSeconds ?? Infinity,
  }));
  const nearbyLots = keepFirstOfEachId(listLotsByWalk(walkedLots, SHORT_WALK_SECONDS));
  return measureCandidates(context, nearbyLots.slice(0, MAX_FALLBACK_DRIVES), trip);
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
  if (listLotsByWalk(options, SHORT_WALK_SECONDS).length === 0) {
    const otherCandidates = candidates.filter((candidate) => !shortlist.includes(candidate));
    const lots = await findFallbackLots(context, otherCandidates, trip);
    options = keepFirstOfEachId([...lots, ...options]);
  }
  return Promise.all(rankParkingOptions(options, trip).map((option) => addStreet(context, option)));
}
