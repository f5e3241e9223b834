import { countCells, listCells } from '@curbloop/domain/map/cells.js';
import { isInsideBbox, splitAtAntimeridian } from '@curbloop/domain/map/geometry.js';
import { calculateZone } from '@curbloop/domain/map/zones.js';
import { calculateGridDegrees, clusterAggregates, fitPinsToResponse } from './clusters.js';

export const MAX_DETAILED_CELLS = 96;

function filterVisiblePins(config, cells, { viewerId, bbox, nowMs }) {
  const pins = [];
  for (const cell of cells) {
    for (const pin of cell.pins) {
      const isVisible =
        isInsideBbox(pin, bbox) &&
        pin.expiresAtMs > nowMs &&
        (config.switchOffersEnabled || pin.layer !== 'offers') &&
        !pin.excludedUserIds?.includes(viewerId);
      if (isVisible) pins.push(pin);
    }
  }
  return pins;
}

/** The summaries of the occupied cells that touch `bbox`. */
async function getSummariesInBbox(context, bbox) {
  const { now, summaries } = await context.mapCache.getSummaries();
  const parts = splitAtAntimeridian(bbox);
  function touchesBbox({ bbox: { west, south, east, north } }) {
    if (south > bbox.north || north < bbox.south) return false;
    return parts.some((part) => west <= part.east && east >= part.west);
  }
  return { now, summaries: summaries.filter(touchesBbox) };
}

/** The cells that touch `bbox`. Of a large bbox, only the occupied ones, with their summaries. */
async function locateCells(context, bbox) {
  if (countCells(bbox) <= MAX_DETAILED_CELLS) return { cellIds: listCells(bbox) };
  const overview = await getSummariesInBbox(context, bbox);
  return { cellIds: overview.summaries.map(({ id }) => id), overview };
}

/**
 * Every live pin that the viewer may see in a bbox of at most a few kilometres.
 *
 * @returns {Promise<{ layer: string, lat: number, lng: number, json: string }[]>}
 */
export async function listVisiblePins(context, viewerId, bbox) {
  const { cellIds } = await locateCells(context, bbox);
  const cells = await context.mapCache.getCells(cellIds);
  const nowMs = context.clock.now().getTime();
  return filterVisiblePins(context.config, cells, { viewerId, bbox, nowMs });
}

function clusterOverview(config, { now, summaries }, viewerId, bbox) {
  const aggregates = filterVisiblePins(config, summaries, { viewerId, bbox, nowMs: now.getTime() });
  const clusters = clusterAggregates(aggregates, calculateGridDegrees(bbox));
  return { serverTime: now, includesZones: false, zones: [], pins: [], clusters };
}

/** The zones, pins and clusters of a viewport of any size. The result has a bounded size. */
export async function readViewport(context, viewerId, bbox) {
  const { cellIds, overview } = await locateCells(context, bbox);
  if (cellIds.length > MAX_DETAILED_CELLS)
    return clusterOverview(context.config, overview, viewerId, bbox);

  const cells = await context.mapCache.getCells(cellIds);
  const serverTime = context.clock.now();
  const nowMs = serverTime.getTime();
  const zones = cells.map((cell) => calculateZone(cell.id, cell.reports, nowMs)).filter(Boolean);
  const visiblePins = filterVisiblePins(context.config, cells, { viewerId, bbox, nowMs });
  const { pins, clusters } = fitPinsToResponse(visiblePins, calculateGridDegrees(bbox));
  return { serverTime, includesZones: true, zones, pins, clusters };
}
