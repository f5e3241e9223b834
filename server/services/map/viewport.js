import { countCells, listCells } from '@curbloop/domain/map/cells.js';
import { splitAtAntimeridian } from '@curbloop/domain/map/geometry.js';
import { calculateGridDegrees, clusterPins, fitPinsToResponse } from './clusters.js';
import { collectVisiblePins, filterVisiblePins, overlapsBbox } from './visibility.js';

export const MAX_DETAILED_CELLS = 96;

function listOccupiedCells(summaries, parts, maxCount) {
  const cellIds = [];
  for (const { cells } of summaries) {
    for (const cell of cells) {
      if (overlapsBbox(parts, cell.bbox)) cellIds.push(cell.id);
      if (cellIds.length === maxCount) return cellIds;
    }
  }
  return cellIds;
}

/** The cells that touch `bbox`. Of a large bbox, up to `maxCount` occupied ones, with its summaries. */
async function locateCells(context, bbox, maxCount = Infinity) {
  if (countCells(bbox) <= MAX_DETAILED_CELLS) return { cellIds: listCells(bbox) };
  const { now, summaries: allSummaries } = await context.mapCache.getSummaries();
  const parts = splitAtAntimeridian(bbox);
  const summaries = allSummaries.filter((summary) => overlapsBbox(parts, summary.bbox));
  return { cellIds: listOccupiedCells(summaries, parts, maxCount), overview: { now, summaries } };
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
  const pinLists = cells.map((cell) => cell.getPinSet(nowMs).pins);
  return filterVisiblePins(context.config, pinLists, { viewerId, bbox });
}

function clusterOverview(config, { now, summaries }, view) {
  const pinSets = summaries.map((summary) => summary.pinSet);
  const { pins, groups } = collectVisiblePins(config, pinSets, view);
  const clusters = clusterPins(pins, view.gridDegrees, groups);
  return { serverTime: now, includesZones: false, zones: [], pins: [], clusters };
}

/** The zones, pins and clusters of a viewport of any size. The result has a bounded size. */
export async function readViewport(context, viewerId, bbox) {
  const gridDegrees = calculateGridDegrees(bbox);
  const view = { viewerId, bbox, gridDegrees };
  const { cellIds, overview } = await locateCells(context, bbox, MAX_DETAILED_CELLS + 1);
  if (cellIds.length > MAX_DETAILED_CELLS) return clusterOverview(context.config, overview, view);

  const cells = await context.mapCache.getCells(cellIds);
  const serverTime = context.clock.now();
  const nowMs = serverTime.getTime();
  const zones = cells.map((cell) => cell.getZone(nowMs)).filter(Boolean);
  const pinSets = cells.map((cell) => cell.getPinSet(nowMs));
  const { pins, clusters } = fitPinsToResponse(
    collectVisiblePins(context.config, pinSets, view),
    gridDegrees,
  );
  return { serverTime, includesZones: true, zones, pins, clusters };
}
