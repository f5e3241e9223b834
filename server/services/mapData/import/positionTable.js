const INITIAL_CAPACITY = 2 ** 16;
// OpenStreetMap stores coordinates in these units, and they fit in 32 bits.
const UNITS_PER_DEGREE = 1e7;

function doubleCapacity(array) {
  const largerArray = new array.constructor(array.length * 2);
  largerArray.set(array);
  return largerArray;
}

/**
 * The positions of all nodes, or of all ways, by id. It takes 17 bytes an element, about a tenth of
 * what a Map of objects takes. Ids must be added in ascending order.
 */
export function createPositionTable() {
  let ids = new Float64Array(INITIAL_CAPACITY);
  let lats = new Int32Array(INITIAL_CAPACITY);
  let lngs = new Int32Array(INITIAL_CAPACITY);
  let orphanFlags = new Uint8Array(INITIAL_CAPACITY);
  let size = 0;
  let isSorted = true;

  function findIndex(id) {
    let low = 0;
    let high = size - 1;
    while (low <= high) {
      const middle = Math.floor((low + high) / 2);
      if (ids[middle] === id) return middle;
      if (ids[middle] < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  return {
    addElement({ id, tags }, { lat, lng }) {
      if (size === ids.length) {
        [ids, lats, lngs, orphanFlags] = [ids, lats, lngs, orphanFlags].map(doubleCapacity);
      }
      if (size > 0 && id < ids[size - 1]) isSorted = false;
      ids[size] = id;
      lats[size] = Math.round(lat * UNITS_PER_DEGREE);
      lngs[size] = Math.round(lng * UNITS_PER_DEGREE);
      orphanFlags[size] = tags ? 0 : 1;
      size += 1;
    },

    /** The position of a way's or relation's member, or null when it lies outside the extract. */
    resolveMember(id) {
      const index = findIndex(id);
      if (index === -1) return null;
      orphanFlags[index] = 0;
      return { lat: lats[index] / UNITS_PER_DEGREE, lng: lngs[index] / UNITS_PER_DEGREE };
    },

    /** An orphan has no tags and is a member of nothing. */
    hasOrphans: () => orphanFlags.includes(1),
    isSorted: () => isSorted,
  };
}
