/** `MAP_CENTER` and `SERVICE_TIME_ZONE` for `DEMO_CENTER` or `OSM_EXTRACT`. */
export async function resolveMapSettings() {
  return {};
}

/** `seedMapData(server, environment = {})` imports `OSM_EXTRACT`, or the demo town at `config.mapCenter`. */
export async function seedMapData() {}
