import { selectMapImport } from '../../db/mapData/imports.js';
import { estimateRoute, estimateTravelTime } from './routing/estimates.js';
import { getTileDirectory, hasValhallaBinary } from './routing/tiles.js';
import { filterRoutablePositions, requestMatrix, requestRoute } from './routing/valhalla.js';

function estimateMatrix({ origins, destinations, mode }) {
  return origins.map((origin) =>
    destinations.map((destination) => estimateTravelTime(origin, destination, mode)),
  );
}

/** Measures the pairs that lie inside the imported area, and estimates the others. */
async function measurePartialMatrix(tileDirectory, request) {
  const { mode } = request;
  const origins = await filterRoutablePositions(tileDirectory, request.origins, mode);
  const destinations = await filterRoutablePositions(tileDirectory, request.destinations, mode);
  const matrix = await requestMatrix(tileDirectory, { origins, destinations, mode });
  if (!matrix) return estimateMatrix(request);

  return request.origins.map((origin) =>
    request.destinations.map((destination) =>
      origins.includes(origin) && destinations.includes(destination)
        ? matrix[origins.indexOf(origin)][destinations.indexOf(destination)]
        : estimateTravelTime(origin, destination, mode),
    ),
  );
}

/**
 * Routes on the tiles of the latest import. `mode` is `drive` or `walk`. Each call takes a database
 * connection of its own, so make it outside a transaction.
 */
export function createRoutePlanner({ config, db }) {
  const canRoute = hasValhallaBinary();

  // The import's id is read on every call, so tiles and tables change at the same commit.
  async function findTileDirectory() {
    const mapImport = canRoute && (await selectMapImport(db));
    return mapImport ? getTileDirectory(config.dataDirectory, mapImport.id) : null;
  }

  return {
    /** A `routeSchema` value. It is a straight line, with `isEstimate`, where no route is known. */
    async planRoute({ origin, destination, mode = 'drive', headingDegrees }) {
      const tileDirectory = await findTileDirectory();
      const route =
        tileDirectory &&
        (await requestRoute(tileDirectory, { origin, destination, mode, headingDegrees }));
      return route ?? estimateRoute(origin, destination, mode);
    },

    /**
     * `matrix[originIndex][destinationIndex]` is `{ distanceMeters, durationSeconds, isEstimate }`,
     * or null when both positions are in the imported area and no path joins them.
     */
    async measureTravelTimes({ origins, destinations, mode = 'drive' }) {
      const request = { origins, destinations, mode };
      const tileDirectory = await findTileDirectory();
      if (!tileDirectory) return estimateMatrix(request);
      return (
        (await requestMatrix(tileDirectory, request)) ??
        measurePartialMatrix(tileDirectory, request)
      );
    },
  };
}
