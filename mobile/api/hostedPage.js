import { PAYMENT_RETURN_URL } from '@curbloop/domain/rentals/payments.js';
import { openAuthSessionAsync } from 'expo-web-browser';

/**
 * Shows one of the processor's pages, and resolves when the user is back in the app. How the browser
 * closed says nothing about the outcome, so the caller asks the server.
 */
export async function openHostedPage(pageUrl) {
  // Without an ephemeral session, iOS first asks whether the app may use the site "to sign in".
  await openAuthSessionAsync(pageUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
}
