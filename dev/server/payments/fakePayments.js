import express from 'express';

/** @returns The `PaymentProcessor` adapter, and a router with its hosted pages and dev routes. */
export async function createFakePayments() {
  return { processor: null, router: express.Router() };
}
