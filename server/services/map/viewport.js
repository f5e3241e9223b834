import { countCells, listCells } from '@curbloop/domain/map/cells.js';
import { splitAtAntimeridian } from '@curbloop/domain/map/geometry.js';
import { calculateGridDegrees, clusterPins, fitPinsToResponse } from './clusters.js';
import { collectVisiblePins, filterVisiblePins, overlapsBbox } from './visibility.js';

export const MAX_DETAILED_CELLS = 96;

/** The cells that touch `bbox`. Of a large bbox, only the occupied ones, with their summaries. */
async function locateCells(context, bbox) {
  if (countCells(bbox) <= MAX_DETAILED_CELLS) return { cellIds: listCells(bbox) };
  const { now, summaries: allSummaries } = await context.mapCache.getSummaries();
  const parts = splitAtAntimeridian(bbox);
  const summaries = allSummaries.filter((summary) => overlapsBbox(parts, summary.bbox));
  return { cellIds: summaries.map(({ id }) => id), overview: { now, summaries } };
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
  const pinLists = cells.map((cell) => cell.listPins(nowMs));
  return filterVisiblePins(context.config, pinLists, { viewerId, bbox });
}

function clusterOverview(config, { now, summaries }, view) {
  const pinLists = summaries.map((summary) => summary.pins);
  const clusters = clusterPins(filterVisiblePins(config, pinLists, view), view.gridDegrees);
  return { serverTime: now, includesZones: false, zones: [], pins: [], clusters };
}

/** The zones, pins and clusters of a viewport of any size. The result has a bounded size. */
export async function readViewport(context, viewerId, bbox) {
  const gridDegrees = calculateGridDegrees(bbox);
  const { cellIds, overview } = await locateCells(context, bbox);
  if (cellIds.length > MAX_DETAILED_CELLS) {
    return clusterOverview(context.config, overview, { viewerId, bbox, gridDegrees });
  }

  const cells = await context.mapCache.getCells(cellIds);
  const serverTime = context.clock.now();
  const nowMs = serverTime.getTime();
  const zones = cells.map((cell) => cell.getZone(nowMs)).filter(Boolean);
  const view = { viewerId, bbox, gridDegrees, nowMs };
  const { pins, clusters } = fitPinsToResponse(
    collectVisiblePins(context.config, cells, view),
    gridDegrees,
  );
  return { serverTime, includesZones: true, zones, pins, clusters };
}
