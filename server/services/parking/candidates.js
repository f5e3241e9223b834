import { calculateDistanceMeters, createBboxAround } from '@curbloop/domain/map/geometry.js';
import { REPORT_LIFETIME_MS } from '@curbloop/domain/map/reports.js';
import { decodePolyline } from '@curbloop/domain/mapData/polyline.js';
import { MIN_POINTS_TO_ACCEPT } from '@curbloop/domain/offers/limits.js';
import { calculateSpendablePoints } from '@curbloop/domain/points.js';
import { roundUpToDuration } from '@curbloop/domain/rentals/bookingRules.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import { selectVisitedReportIds } from '../../db/map/reportOutcomes.js';
import { selectActiveOffer } from '../../db/offers/offers.js';
import {
  serializeListingOption,
  serializeLotOption,
  serializeOfferOption,
  serializeReportOption,
} from '../../serializers/parkingOptions.js';
import { searchListings } from '../bookings/search.js';
import { listVisiblePins } from '../map/viewport.js';
import { listPublicLots } from '../mapData/layers.js';

const SEARCH_RADIUS_METERS = 1200;

function parseLayer(pins, layer) {
  return pins.filter((pin) => pin.layer === layer).map((pin) => JSON.parse(pin.json));
}

async function listStreetCandidates(context, user, bbox) {
  const now = context.clock.now();
  const [pins, visitedReportIds, ownOffer] = await Promise.all([
    listVisiblePins(context, user.id, bbox),
    selectVisitedReportIds(context.db, user.id, addMilliseconds(now, -REPORT_LIFETIME_MS)),
    selectActiveOffer(context.db, user.id),
  ]);
  const hasEnoughPoints = calculateSpendablePoints(user) >= MIN_POINTS_TO_ACCEPT;
  return [
    ...parseLayer(pins, 'reports')
      .filter((report) => report.type === 'empty' && !visitedReportIds.includes(report.id))
      .map(serializeReportOption),
    ...parseLayer(pins, 'offers')
      .filter((offer) => offer.id !== ownOffer?.id)
      .map((offer) => serializeOfferOption(offer, { now, hasEnoughPoints })),
  ];
}

async function listRentalCandidates(context, user, bbox, stayMinutes) {
  if (!context.paymentProcessor) return [];
  const durationMinutes = roundUpToDuration(stayMinutes);
  const { items } = await searchListings(context, user, { bbox, durationMinutes });
  return items
    .filter((item) => !item.isOwn)
    .map((item) => serializeListingOption(item, context.clock.now()));
}

/** Everything around `destination` that `user` could park in, as options without travel times. */
export async function listCandidates(context, user, { destination, durationMinutes }) {
  const bbox = createBboxAround(destination, SEARCH_RADIUS_METERS);
  const [streetCandidates, rentalCandidates, lots] = await Promise.all([
    listStreetCandidates(context, user, bbox),
    listRentalCandidates(context, user, bbox, durationMinutes),
    listPublicLots(context, bbox),
  ]);
  return [...streetCandidates, ...rentalCandidates, ...lots.map(serializeLotOption)];
}

function sortByDistance(positions, origin) {
  return positions.toSorted(
    (first, second) =>
      calculateDistanceMeters(origin, first) - calculateDistanceMeters(origin, second),
  );
}

/** The car parks around `destination`, each positioned at its corner nearest to it. */
export async function listLotCorners(context, destination) {
  const lots = await listPublicLots(context, createBboxAround(destination, SEARCH_RADIUS_METERS));
  return lots
    .filter((lot) => lot.outline)
    .map((lot) => {
      const [corner] = sortByDistance(decodePolyline(lot.outline), destination);
      return serializeLotOption({ ...lot, ...corner });
    });
}
