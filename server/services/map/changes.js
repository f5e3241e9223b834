import { startListener } from '../../db/listener.js';
import { MAP_CHANGE_CHANNEL } from '../../db/map/mapPins.js';
import { getCellRoom } from '../events.js';

/** A zoomed-out phone watches larger cells, whose geohashes are prefixes of `cell`. */
function listWatchingRooms(cell) {
  return [...cell].map((character, index) => getCellRoom(cell.slice(0, index + 1)));
}

/**
 * Applies every process's map changes to this one. Each process tells only its own phones, after
 * its own eviction, so a phone's refetch cannot get the stale cell.
 */
export function listenForMapChanges(context) {
  const { io, mapCache } = context;
  return startListener(context, MAP_CHANGE_CHANNEL, {
    onNotification(payload) {
      const { cell, id } = JSON.parse(payload);
      mapCache.evictCell(cell);
      io.local.to(listWatchingRooms(cell)).emit('changed', { topic: 'map', id });
    },
    onConnect() {
      mapCache.clearCells();
      io.local.emit('changed', { topic: 'map' });
    },
    onHeartbeat: mapCache.confirmUpTo,
  });
}
