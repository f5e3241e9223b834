import * as z from 'zod';
import { RuleError } from './errors.js';

const MAX_UNCONFIRMED_SPEED_KMH = 15;
const KMH_PER_METER_PER_SECOND = 3.6;

export const speedFields = {
  speedMetersPerSecond: z.number().nullish(),
  passengerConfirmed: z.boolean().optional(),
};

/** A negative or missing speed is unknown and needs no confirmation. */
export function requiresPassengerConfirmation(speedMetersPerSecond) {
  return (speedMetersPerSecond ?? 0) * KMH_PER_METER_PER_SECOND > MAX_UNCONFIRMED_SPEED_KMH;
}

/** @throws {RuleError} `passenger_confirmation_required` */
export function assertSafeSpeed({ speedMetersPerSecond, passengerConfirmed }) {
  if (requiresPassengerConfirmation(speedMetersPerSecond) && !passengerConfirmed) {
    throw new RuleError(
      'passenger_confirmation_required',
      `speedMetersPerSecond ${speedMetersPerSecond} is above ${MAX_UNCONFIRMED_SPEED_KMH} km/h, so passengerConfirmed must be true`,
    );
  }
}
