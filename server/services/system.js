import { checkConnection } from '../db/database.js';

export async function checkHealth(context) {
  await checkConnection(context.db);
  return { status: 'ok' };
}

export function getClientConfig({ config, identity, paymentProcessor }, publicUrl) {
  return {
    signIn: identity.getSignInSettings(publicUrl),
    currency: config.currency,
    mapCenter: config.mapCenter,
    paymentsEnabled: paymentProcessor !== null,
    switchOffersEnabled: config.switchOffersEnabled,
  };
}
