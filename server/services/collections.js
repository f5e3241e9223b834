/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** `values` without repeats and without empty values. */
export function listDistinct(values) {
  return [...new Set(values)].filter(Boolean);
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
