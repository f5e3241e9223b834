import pLimit from 'p-limit';
import { createValhallaConfig } from './valhallaConfig.js';

const COSTING_BY_MODE = { drive: 'auto', walk: 'pedestrian' };

// In order: too far apart, unconnected regions, no road nearby, unreachable, no path.
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 441, 442];

// Values of `DirectionsLeg.Maneuver.Type`. Every other value continues straight.
const TYPES_BY_MANEUVER = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  slight_right: [9],
  right: [10],
  sharp_right: [11],
  uturn_right: [12],
  uturn_left: [13],
  sharp_left: [14],
  left: [15],
  slight_left: [16],
  keep_right: [18, 20, 23],
  keep_left: [19, 21, 24],
  merge: [25, 37, 38],
  roundabout_enter: [26],
  roundabout_exit: [27],
  ferry: [28],
};

// Valhalla runs on Node's four-thread pool, which file access and photo resizing need too.
const limitConcurrency = pLimit(2);

// No actor is ever released. The binding caches its native state by the actor's memory address, so
// a new actor at a reused address would route on the old actor's tiles.
const actorsByTileDirectory = new Map();

async function createActor(tileDirectory) {
  // The package throws on import where it has no binary.
  const { Actor } = await import('@valhallajs/valhallajs');
  return new Actor(createValhallaConfig(tileDirectory));
}

/** Valhalla's response, or null when the tiles hold no route for the request. */
async function callActor(tileDirectory, action, request) {
  if (!actorsByTileDirectory.has(tileDirectory)) {
    actorsByTileDirectory.set(tileDirectory, createActor(tileDirectory));
  }
  const actor = await actorsByTileDirectory.get(tileDirectory);
  try {
    return await limitConcurrency(() => actor[action](request));
  } catch (error) {
    if (NO_ROUTE_ERROR_CODES.includes(error.code)) return null;
    throw error;
  }
}

function toLocation({ lat, lng }) {
  return { lat, lon: lng };
}

function toTravelTime(kilometers, seconds) {
  return { distanceMeters: Math.round(kilometers * 1000), durationSeconds: Math.round(seconds) };
}

function toStep(step) {
  const maneuver = Object.keys(TYPES_BY_MANEUVER).find((name) =>
    TYPES_BY_MANEUVER[name].includes(step.type),
  );
  return {
    maneuver: maneuver ?? 'straight',
    instruction: step.instruction,
    spokenInstruction: step.verbal_pre_transition_instruction ?? step.instruction,
    streetName: (step.begin_street_names ?? step.street_names)?.[0] ?? null,
    ...toTravelTime(step.length, step.time),
    pointIndex: step.begin_shape_index,
  };
}

/** A route along the streets, or null. */
export async function requestRoute(tileDirectory, { origin, destination, mode, headingDegrees }) {
  const heading = headingDegrees == null ? undefined : Math.round(headingDegrees);
  const response = await callActor(tileDirectory, 'route', {
    costing: COSTING_BY_MODE[mode],
    locations: [{ ...toLocation(origin), heading }, toLocation(destination)],
  });
  if (!response) return null;
  const [{ summary, shape, maneuvers }] = response.trip.legs;
  return {
    ...toTravelTime(summary.length, summary.time),
    polyline: shape,
    steps: maneuvers.map(toStep),
    isEstimate: false,
  };
}

/** One row for each origin, or null when any of the positions has no road nearby. */
export async function requestMatrix(tileDirectory, { origins, destinations, mode }) {
  if (origins.length === 0 || destinations.length === 0) return origins.map(() => []);
  const response = await callActor(tileDirectory, 'matrix', {
    costing: COSTING_BY_MODE[mode],
    sources: origins.map(toLocation),
    targets: destinations.map(toLocation),
  });
  if (!response) return null;
  return response.sources_to_targets.map((row) =>
    row.map(({ distance, time }) =>
      time === null ? null : { ...toTravelTime(distance, time), isEstimate: false },
    ),
  );
}

/** The members of `positions` that have a road nearby. */
export async function filterRoutablePositions(tileDirectory, positions, mode) {
  const locations = await callActor(tileDirectory, 'locate', {
    costing: COSTING_BY_MODE[mode],
    locations: positions.map(toLocation),
  });
  return positions.filter((position, index) => locations?.[index].edges?.length > 0);
}
