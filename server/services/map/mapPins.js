import { encodeCell } from '@curbloop/domain/map/cells.js';
import { deleteMapPin, upsertMapPin } from '../../db/map/mapPins.js';

// The change's notification evicts the cell too, but can arrive after the writer's next read.
function evictAfterCommit({ db, mapCache }, cell) {
  db.afterCommit(() => mapCache.evictCell(cell));
}

/** Takes an entity off the map. Does nothing if it has no pin. */
export async function removeMapPin(transaction, id) {
  const pin = await deleteMapPin(transaction.db, id);
  if (pin) evictAfterCommit(transaction, pin.cell);
}

/**
 * Puts an entity on the map, or replaces its pin. The caller holds the entity's row lock.
 *
 * @param {string} layer One of `PIN_LAYERS`.
 * @param {object} content The entity as every user may see it, with `id`, `lat`, `lng` and, if it
 *   expires, `expiresAt`.
 * @param {string[]} [options.excludedUserIds] Users who do not see the pin.
 * @param {boolean} [options.isZoneOnly] Counts a report toward its zone without showing its pin.
 */
export async function saveMapPin(
  transaction,
  layer,
  content,
  { excludedUserIds, isZoneOnly } = {},
) {
  const { id, lat, lng, expiresAt } = content;
  const changes = await upsertMapPin(transaction.db, {
    id,
    layer,
    cell: encodeCell(content),
    lat,
    lng,
    expiresAt,
    reportType: layer === 'reports' ? content.type : null,
    excludedUserIds,
    content: isZoneOnly ? null : content,
  });
  for (const change of changes) evictAfterCommit(transaction, change.cell);
}
