// Runs before each test file, so that its positions do not depend on the files that ran earlier.
import { resetPositionSequence } from '@curbloop/dev/fixtures/positions.js';

resetPositionSequence();
