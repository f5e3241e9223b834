import { randomInt } from 'node:crypto';

const ADJECTIVES = ['Amber', 'Brisk', 'Calm', 'Cobalt', 'Keen', 'Lucky', 'Nimble', 'Sunny'];
const NOUNS = ['Badger', 'Falcon', 'Heron', 'Lynx', 'Marten', 'Otter', 'Robin', 'Wren'];

export function generatePseudonym() {
  const adjective = ADJECTIVES[randomInt(ADJECTIVES.length)];
  const noun = NOUNS[randomInt(NOUNS.length)];
  return `${adjective} ${noun} ${randomInt(100, 1000)}`;
}
