import { countCells, listCells } from '@curbloop/domain/map/cells.js';
import { isInsideBbox } from '@curbloop/domain/map/geometry.js';
import { calculateZone } from '@curbloop/domain/map/zones.js';
import { selectOccupiedCells, selectPinAggregates } from '../../db/map/mapPins.js';
import { calculateGridDegrees, clusterAggregates, fitPinsToResponse } from './clusters.js';

const MAX_DETAILED_CELLS = 96;

function isLayerEnabled(config, layer) {
  return layer !== 'offers' || config.switchOffersEnabled;
}

function filterVisiblePins(config, cells, { viewerId, bbox, nowMs }) {
  const pins = [];
  for (const cell of cells) {
    for (const pin of cell.pins) {
      const isVisible =
        pin.expiresAtMs > nowMs &&
        isInsideBbox(pin, bbox) &&
        isLayerEnabled(config, pin.layer) &&
        !pin.excludedUserIds?.includes(viewerId);
      if (isVisible) pins.push(pin);
    }
  }
  return pins;
}

/** At most `MAX_DETAILED_CELLS + 1` cells. Near a pole, even a small bbox touches more. */
async function listCellsToRead(context, bbox) {
  if (countCells(bbox) <= MAX_DETAILED_CELLS) return listCells(bbox);
  return selectOccupiedCells(context.db, bbox, context.clock.now(), MAX_DETAILED_CELLS + 1);
}

/**
 * Every live pin that the viewer may see in a bbox of at most a few kilometres.
 *
 * @returns {Promise<{ layer: string, lat: number, lng: number, json: string }[]>}
 */
export async function listVisiblePins(context, viewerId, bbox) {
  const cells = await context.cellCache.getCells(await listCellsToRead(context, bbox));
  return filterVisiblePins(context.config, cells, {
    viewerId,
    bbox,
    nowMs: context.clock.now().getTime(),
  });
}

async function readOverview(context, viewerId, bbox) {
  const now = context.clock.now();
  const gridDegrees = calculateGridDegrees(bbox);
  const aggregates = await selectPinAggregates(context.db, { bbox, now, gridDegrees, viewerId });
  const enabledAggregates = aggregates.filter(({ layer }) => isLayerEnabled(context.config, layer));
  const clusters = clusterAggregates(enabledAggregates, gridDegrees);
  return { serverTime: now, includesZones: false, zones: [], pins: [], clusters };
}

/** The zones, pins and clusters of a viewport of any size. The result has a bounded size. */
export async function readViewport(context, viewerId, bbox) {
  const cellIds = await listCellsToRead(context, bbox);
  if (cellIds.length > MAX_DETAILED_CELLS) return readOverview(context, viewerId, bbox);

  const cells = await context.cellCache.getCells(cellIds);
  const serverTime = context.clock.now();
  const nowMs = serverTime.getTime();
  const zones = cells.map((cell) => calculateZone(cell.id, cell.reports, nowMs)).filter(Boolean);
  const visiblePins = filterVisiblePins(context.config, cells, { viewerId, bbox, nowMs });
  const { pins, clusters } = fitPinsToResponse(visiblePins, calculateGridDegrees(bbox));
  return { serverTime, includesZones: true, zones, pins, clusters };
}
