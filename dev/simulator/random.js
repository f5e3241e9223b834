import seedrandom from 'seedrandom';

export function createRandom(seed) {
  const generateFraction = seedrandom(seed);
  return { pickItem: (items) => items[Math.floor(generateFraction() * items.length)] };
}
