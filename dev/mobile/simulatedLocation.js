import { calculateDistanceMeters, offsetPosition } from '@curbloop/domain/map/geometry.js';
import { getGreatCircleBearing } from 'geolib';

const FIX_INTERVAL_MS = 1000;
const DRIVING_SPEED_METERS_PER_SECOND = 14;
const STATIONARY = { accuracyMeters: 5, speedMetersPerSecond: 0, headingDegrees: null };

/** One fix for each second of a drive along `points`, ending with a stop. */
export function planDrive(points) {
  const fixes = [];
  let offsetMeters = 0;
  points.slice(1).forEach((end, index) => {
    const start = points[index];
    const lengthMeters = calculateDistanceMeters(start, end);
    const headingDegrees = getGreatCircleBearing(start, end);
    for (; offsetMeters < lengthMeters; offsetMeters += DRIVING_SPEED_METERS_PER_SECOND) {
      const position = offsetPosition(start, offsetMeters, headingDegrees);
      fixes.push({
        ...position,
        headingDegrees,
        speedMetersPerSecond: DRIVING_SPEED_METERS_PER_SECOND,
      });
    }
    offsetMeters -= lengthMeters;
  });
  return [...fixes, ...points.slice(-1)];
}

/**
 * A stand-in for the location adapter, with the functions that steer it.
 *
 * @param {object} [options.realLocation] The adapter that `switchToRealGps` hands over to.
 */
export function createSimulatedLocation({
  position,
  permission = 'precise',
  realLocation,
  fixIntervalMs = FIX_INTERVAL_MS,
}) {
  const listeners = new Set();
  let currentFix = position ? { ...STATIONARY, lat: position.lat, lng: position.lng } : null;
  let routePoints = [];
  let upcomingFixes = [];
  let realSubscription = null;

  function readFix() {
    return currentFix && { timestampMs: Date.now(), ...currentFix };
  }

  function emitFix(fix) {
    currentFix = { ...STATIONARY, ...fix };
    listeners.forEach((listener) => listener(readFix()));
  }

  function emitNextFix() {
    if (currentFix && !realSubscription) emitFix(upcomingFixes.shift() ?? currentFix);
  }

  /** @param {object} fix A position, and any other fields of a fix. */
  function moveTo(fix) {
    realSubscription?.remove();
    realSubscription = null;
    upcomingFixes = [];
    emitFix(fix);
  }

  return {
    adapter: {
      getPermission: async () => permission,
      requestPermission: async () => (permission = 'precise'),
      getCurrentFix: async () => readFix(),
      async watchFixes(onFix) {
        const intervalId = setInterval(emitNextFix, fixIntervalMs);
        listeners.add(onFix);
        onFix(readFix());
        return {
          remove() {
            clearInterval(intervalId);
            listeners.delete(onFix);
          },
        };
      },
    },
    moveTo,
    moveBy: (distanceMeters, bearingDegrees) =>
      moveTo(offsetPosition(currentFix, distanceMeters, bearingDegrees)),
    setSpeed: (speedMetersPerSecond) =>
      moveTo({ lat: currentFix.lat, lng: currentFix.lng, speedMetersPerSecond }),
    setRoute(points) {
      routePoints = points;
    },
    driveRoute() {
      upcomingFixes = planDrive(routePoints);
    },
    async switchToRealGps() {
      if ((await realLocation.requestPermission()) !== 'precise') return;
      realSubscription ??= await realLocation.watchFixes(emitFix);
    },
  };
}
