// Jest loads the app anew for each test file, which takes longer than most files' tests. The `test`
// script runs this file instead, so that each platform loads the app once.
import { readdirSync } from 'node:fs';
import { resetPositionSequence } from '@curbloop/dev/fixtures/positions.js';

const testPaths = readdirSync(__dirname, { recursive: true }).filter((path) =>
  path.endsWith('.test.js'),
);

for (const testPath of testPaths) {
  describe(testPath, () => {
    beforeAll(resetPositionSequence);
    require(`./${testPath}`);
  });
}
