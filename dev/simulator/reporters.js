import { encodeCell } from '@curbloop/domain/map/cells.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { ignoreRefusal, signInDriver } from './drivers.js';
import { createRandom } from './random.js';

const REPORTER_COUNT = 8;
const MIN_LIVE_REPORTS = 24;
const REPORT_INTERVAL_MS = 90 * SECOND_MS;

const REPORT_TYPE_MIXES = [
  ['empty', 'empty', 'empty', 'busy'],
  ['empty', 'busy', 'busy', 'full'],
  ['busy', 'full', 'full', 'full'],
];

export async function createReporters({ apiUrl, random, streetPositions }) {
  const users = await Promise.all(
    Array.from({ length: REPORTER_COUNT }, (element, index) =>
      signInDriver(apiUrl, 'Reporter', index + 1),
    ),
  );
  let lastReportAtMs = 0;

  function postReport() {
    const position = random.pickItem(streetPositions);
    // Seeding by cell gives each zone a stable mix, so that the map has zones of every colour.
    const type = random.pickItem(createRandom(encodeCell(position)).pickItem(REPORT_TYPE_MIXES));
    const spaces = type === 'empty' ? random.pickItem([1, 1, 2, 3]) : undefined;
    return ignoreRefusal(random.pickItem(users).post('/reports', { ...position, type, spaces }));
  }

  return {
    async runStep(nowMs, zones) {
      const liveCount = zones.reduce((count, zone) => count + zone.reportCount, 0);
      const dueCount = nowMs - lastReportAtMs >= REPORT_INTERVAL_MS ? 1 : 0;
      const newCount = Math.max(dueCount, MIN_LIVE_REPORTS - liveCount);
      for (let index = 0; index < newCount; index += 1) await postReport();
      if (newCount > 0) lastReportAtMs = nowMs;
    },
  };
}
