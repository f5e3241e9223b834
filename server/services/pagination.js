/** @param {{ sequence: number }[]} rows Up to `limit + 1` rows; the extra one signals a next page. */
export function createPage(rows, limit) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1).sequence) : null };
}
