import { createBboxAround, formatBbox } from '@curbloop/domain/map/geometry.js';
import { requireSuccess, sendRequest } from '../apiClient.js';
import { signInDriver } from './drivers.js';
import { createLeavers } from './leavers.js';
import { createRandom } from './random.js';
import { createReporters } from './reporters.js';
import { createSeekers } from './seekers.js';
import { loadStreetPositions } from './streets.js';

const ACTIVITY_RADIUS_METERS = 900;
const WATCHED_RADIUS_METERS = 20_000;

/**
 * Simulated drivers that use a dev server's public API. Each `runStep` lets every driver act once.
 * They follow the server's clock.
 *
 * @param {string} [options.seed] Makes the random choices repeatable.
 */
export async function createSimulator({ apiUrl, seed }) {
  const { status } = await sendRequest(apiUrl, 'GET', '/health');
  if (status !== 200) throw new Error(`/health answered ${status}`);
  const config = await requireSuccess(sendRequest(apiUrl, 'GET', '/config'));
  const streetPositions = await loadStreetPositions(
    apiUrl,
    config.mapCenter,
    ACTIVITY_RADIUS_METERS,
  );
  if (streetPositions.length === 0) {
    throw new Error(`no imported street is within ${ACTIVITY_RADIUS_METERS} m of MAP_CENTER`);
  }
  const environment = { apiUrl, random: createRandom(seed), streetPositions };
  const observer = await signInDriver(apiUrl, 'Observer', 1);
  const reporters = await createReporters(environment);
  const leavers = await createLeavers(environment);
  const seekers = await createSeekers(environment);
  const watchedBbox = formatBbox(createBboxAround(config.mapCenter, WATCHED_RADIUS_METERS));

  return {
    async runStep() {
      const map = await requireSuccess(observer.get(`/map?bbox=${watchedBbox}`));
      const nowMs = Date.parse(map.serverTime);
      // A map too busy to list its zones needs no more reports.
      if (map.includesZones) await reporters.runStep(nowMs, map.zones);
      if (!config.switchOffersEnabled) return;

      const userOffers = map.offers.filter((offer) => !leavers.ownsOffer(offer.id));
      await leavers.runStep(nowMs);
      await seekers.runStep(nowMs, userOffers);
    },
  };
}
