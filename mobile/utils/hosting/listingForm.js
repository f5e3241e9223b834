import { listWallClockIntervals } from '@curbloop/domain/rentals/availability.js';
import { MIN_DURATION_MINUTES } from '@curbloop/domain/rentals/bookingRules.js';
import { findHouseNumber } from '@curbloop/domain/rentals/listingAddress.js';
import {
  createListingSchema,
  MAX_PRICE_PER_HOUR_CENTS,
} from '@curbloop/domain/rentals/listings.js';
import { formatMoney, formatPriceInput, parsePrice } from '@curbloop/domain/rentals/money.js';
import { DAY_MS, MINUTE_MS } from '@curbloop/domain/time.js';
import * as z from 'zod';
import { AVAILABILITY_PRESETS } from './availability.js';

const EXAMPLE_PRICE_CENTS = 350;

export const EMPTY_LISTING_FORM = {
  address: '',
  position: null,
  photos: [],
  title: '',
  price: '',
  availability: AVAILABILITY_PRESETS.Always,
  rules: '',
  instructions: '',
};

export function toFormValues(listing) {
  const { address, lat, lng, title, availability, rules, instructions } = listing;
  return {
    address,
    position: { lat, lng },
    photos: listing.photoIds.map((photoId) => ({ key: photoId, photoId })),
    title,
    price: formatPriceInput(listing.pricePerHourCents, listing.currency),
    availability,
    rules,
    instructions,
  };
}

function describePriceProblem(text, currency, minCents) {
  const { amountCents, errorCode } = parsePrice(text, currency);
  const example = formatPriceInput(EXAMPLE_PRICE_CENTS, currency);
  const messages = {
    not_a_number: `Enter a number, such as ${example}.`,
    wrong_currency: `Prices here are in ${currency}.`,
    thousands_separator: `That looks like a thousands separator. Write it as 1234 or ${example}.`,
    too_many_decimals: `That has too many decimals. Write it as ${example}.`,
  };
  if (errorCode) return messages[errorCode];
  if (amountCents < minCents) return `The lowest price is ${formatMoney(minCents, currency)}.`;
  if (amountCents > MAX_PRICE_PER_HOUR_CENTS) return 'That price is too high.';
  return null;
}

function isBookable(availability) {
  // The eighth day completes a window that runs past the end of the week.
  return listWallClockIntervals(
    { availability, blockedDates: [] },
    { startMs: 0, endMs: 8 * DAY_MS },
  ).some(({ startMs, endMs }) => endMs - startMs >= MIN_DURATION_MINUTES * MINUTE_MS);
}

function createHouseNumberCheck(fieldName) {
  return z.refine((values) => !findHouseNumber(values[fieldName], values.address), {
    path: [fieldName],
    error: ({ input }) =>
      `Everyone can see this, so leave out “${findHouseNumber(input[fieldName], input.address)}”. It's part of your address.`,
    // By default the check would wait until the fields of later steps are valid.
    when: () => true,
  });
}

/** Validates the editor's values, and turns them into the body of `POST` or `PATCH /listings`. */
export function createListingFormSchema(currency, minPricePerHourCents = 1) {
  const { address, title, rules, instructions, availability } = createListingSchema.shape;
  return z
    .object({
      address,
      position: z.custom(Boolean, 'Choose your address from the list, or place the pin yourself.'),
      photos: z.array(z.unknown()).min(1, 'Add at least one photo.'),
      title,
      price: z.string().superRefine((text, context) => {
        const message = describePriceProblem(text, currency, minPricePerHourCents);
        if (message) context.addIssue({ code: 'custom', message });
      }),
      availability: availability.refine(isBookable, 'Open at least one full hour a week.'),
      rules,
      instructions,
    })
    .check(createHouseNumberCheck('title'), createHouseNumberCheck('rules'))
    .transform(({ position, photos, price, ...fields }) => ({
      ...fields,
      ...position,
      photoIds: photos.map((photo) => photo.photoId),
      pricePerHourCents: parsePrice(price, currency).amountCents,
    }));
}
