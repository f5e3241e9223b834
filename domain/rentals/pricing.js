import { getMinorUnitsPerMajor } from './money.js';

export const POINTS_PER_MAJOR_UNIT = 100;
export const MAX_DISCOUNT_PERCENT = 50;

/** The smallest discount that is both whole points and whole minor units. */
function getDiscountStep(currency) {
  const centsPerMajorUnit = getMinorUnitsPerMajor(currency);
  return {
    points: Math.max(1, POINTS_PER_MAJOR_UNIT / centsPerMajorUnit),
    cents: Math.max(1, centsPerMajorUnit / POINTS_PER_MAJOR_UNIT),
  };
}

/**
 * Prices a quote, a booking or an extension. Amounts are integers in the currency's minor unit.
 *
 * @param {number} [terms.availablePoints] The points that may go toward a discount.
 */
export function calculatePrice({
  pricePerHourCents,
  currency,
  durationMinutes,
  availablePoints = 0,
}) {
  const amountCents = Math.round((pricePerHourCents * durationMinutes) / 60);
  const step = getDiscountStep(currency);
  const stepCount = Math.min(
    Math.floor(availablePoints / step.points),
    Math.floor((amountCents * MAX_DISCOUNT_PERCENT) / 100 / step.cents),
  );
  const discountCents = stepCount * step.cents;
  return {
    amountCents,
    discountCents,
    pointsUsed: stepCount * step.points,
    totalCents: amountCents - discountCents,
  };
}

/** The operator funds discounts, so the host's share comes from the gross `amountCents`. */
export function calculateHostEarnings(amountCents, commissionPercent) {
  const commissionBasisPoints = Math.round(commissionPercent * 100);
  return amountCents - Math.round((amountCents * commissionBasisPoints) / 10_000);
}
