const PAINT_COLORS = new Map([
  ['beige', '#d9c7a3'],
  ['black', '#26262b'],
  ['blue', '#2563c9'],
  ['brown', '#795548'],
  ['gold', '#c9a23f'],
  ['gray', '#83868d'],
  ['green', '#2f8a4c'],
  ['grey', '#83868d'],
  ['maroon', '#7b1f2e'],
  ['navy', '#1c2f63'],
  ['orange', '#f07c1e'],
  ['pink', '#ee85b0'],
  ['purple', '#7441b5'],
  ['red', '#d32f2f'],
  ['silver', '#c4c8ce'],
  ['white', '#ffffff'],
  ['yellow', '#f7cb2d'],
]);

/** The colour that a typed description such as "Dark blue" names, or undefined. */
export function findPaintColor(description) {
  const words = description.toLowerCase().split(/[^a-z]+/);
  return PAINT_COLORS.get(words.find((word) => PAINT_COLORS.has(word)));
}
