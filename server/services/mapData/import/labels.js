import { listDistinct } from '../../collections.js';

// Countries that write the house number first mostly name their streets in English or French.
const NUMBER_FIRST_STREET =
  /\b(street|road|rd|avenue|ave|drive|lane|court|way|rue|chemin|impasse)\b/i;
const MIN_NUMBER_FIRST_SHARE = 0.3;

/** Joins the parts of a label, from the most to the least specific. */
export function formatLabel(...parts) {
  return listDistinct(parts).join(', ');
}

/**
 * @returns {(street: string, houseNumber: string) => string} Writes "12 Main Street" or
 *   "Biltstraat 12", as is usual where `roads` are.
 */
export function createAddressFormatter(roads) {
  const names = listDistinct(roads.map((road) => road.names[0]));
  const numberFirstCount = names.filter((name) => NUMBER_FIRST_STREET.test(name)).length;
  const isNumberFirst = numberFirstCount > names.length * MIN_NUMBER_FIRST_SHARE;
  return function formatAddress(street, houseNumber) {
    if (!street || !houseNumber) return street;
    return isNumberFirst ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
  };
}
