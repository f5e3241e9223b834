import { createBboxAround, formatBbox } from '@curbloop/domain/map/geometry.js';

const SUBJECT_SEARCH_RADIUS_METERS = 1000;
const SCRIPT = [
  { label: 'Push a report', layer: 'reports', type: 'report', title: 'Demo: empty spot nearby' },
  { label: 'Push an offer', layer: 'offers', type: 'offer', title: 'Demo: Switch Offer nearby' },
];

/** A live pin of the demo town, so that a tap on a scripted message has something to open. */
async function findLivePin(httpClient, layer) {
  const { mapCenter } = await httpClient.get('/config');
  const bbox = formatBbox(createBboxAround(mapCenter, SUBJECT_SEARCH_RADIUS_METERS));
  const [pin] = (await httpClient.get('/map', { bbox }))[layer];
  // With no pin, the message acts like one whose subject has expired.
  return pin ?? { id: '00000000-0000-0000-0000-000000000000', ...mapCenter };
}

/**
 * A `PushGateway` that emits scripted report and offer events on top of the real gateway's messages.
 * The server does not know them, so they raise an alert and do not reach the inbox.
 *
 * @returns `actions` are `{ label, onPress }` buttons for the dev controls.
 */
export function createFakePush(createRealGateway) {
  let registration = null;
  let messageCount = 0;

  function createPushGateway(clients) {
    const realGateway = createRealGateway(clients);
    const handlers = [];
    return {
      async register(userId) {
        registration = { httpClient: clients.httpClient, handlers };
        await realGateway.register(userId);
        return `fake:${userId}`;
      },
      onMessage(handler) {
        handlers.push(handler);
        realGateway.onMessage(handler);
      },
      async unregister() {
        registration = null;
        await realGateway.unregister();
      },
    };
  }

  async function emitEvent({ layer, type, title }) {
    if (!registration) return;
    const { httpClient, handlers } = registration;
    const { id: refId, lat, lng } = await findLivePin(httpClient, layer);
    messageCount += 1;
    const message = {
      id: `scripted-${messageCount}`,
      type,
      refId,
      title,
      body: 'Sent from the dev controls.',
      position: { lat, lng },
    };
    handlers.forEach((handler) => handler(message));
  }

  return {
    createPushGateway,
    actions: SCRIPT.map((event) => ({ label: event.label, onPress: () => emitEvent(event) })),
  };
}
