import { readFileSync } from 'node:fs';

// The sections of `valhalla_build_config`'s output that Valhalla requires. That tool needs Python.
const defaults = JSON.parse(readFileSync(new URL('valhallaDefaults.json', import.meta.url)));

/** A position farther than this from every road is outside the imported area. */
const MAX_SNAP_DISTANCE_METERS = 500;
const TILE_CACHE_BYTES = 128 * 1024 * 1024;
const RESERVED_LABEL_COUNT = 50_000;

/** The configuration for building the tiles in `tileDirectory` and for routing on them. */
export function createValhallaConfig(tileDirectory, { isLeftHandTraffic = false } = {}) {
  return {
    ...defaults,
    // The empty type turns Valhalla's own log off.
    logging: { type: '' },
    mjolnir: {
      tile_dir: tileDirectory,
      max_cache_size: TILE_CACHE_BYTES,
      // Each build thread holds whole tiles in memory, and a city has few tiles.
      concurrency: 1,
      // The table grows on demand. Its default size is for the whole planet.
      id_table_size: 1_000_000,
      // Valhalla assumes left-hand traffic when it expects a database of countries and has none.
      data_processing: { use_admin_db: isLeftHandTraffic },
    },
    loki: {
      ...defaults.loki,
      service_defaults: {
        ...defaults.loki.service_defaults,
        search_cutoff: MAX_SNAP_DISTANCE_METERS,
      },
    },
    thor: {
      ...defaults.thor,
      max_reserved_labels_count_astar: RESERVED_LABEL_COUNT,
      max_reserved_labels_count_bidir_astar: RESERVED_LABEL_COUNT,
      max_reserved_labels_count_dijkstras: RESERVED_LABEL_COUNT,
      max_reserved_labels_count_bidir_dijkstras: RESERVED_LABEL_COUNT,
      costmatrix: {
        ...defaults.thor.costmatrix,
        // The first pass avoids destination-only roads, which is how many car parks are entered.
        allow_second_pass: true,
        // How long to look for a better path after finding one. The defaults take twice as long.
        min_iterations: 50,
        max_iterations: 200,
      },
    },
  };
}
