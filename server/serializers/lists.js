export function serializeList({ items, nextCursor = null }, serializeItem) {
  return { items: items.map((item) => serializeItem(item)), nextCursor };
}
