import { isNearbyType } from '@curbloop/domain/notifications/limits.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { formatCount } from '../format.js';

export const BURST_COLLECTION_MS = 1500;
export const MIN_NEARBY_ALERT_INTERVAL_MS = 2 * MINUTE_MS;
export const NEARBY_ALERT_ID = 'nearby';

/** What a tap on `message` opens. A system notification stores it, so it holds no null. */
export function getSubject({ type, refId, position }) {
  return { type, refId, ...position };
}

function getAlertId({ type, refId }) {
  return isNearbyType(type) ? NEARBY_ALERT_ID : `push:${type}:${refId}`;
}

function countMessages(messages, type, noun) {
  const count = messages.filter((message) => message.type === type).length;
  return count > 0 && formatCount(count, noun);
}

function createAlert(id, messages) {
  if (id === NEARBY_ALERT_ID && messages.length > 1) {
    const counts = [
      countMessages(messages, 'offer', 'Switch Offer'),
      countMessages(messages, 'report', 'parking report'),
    ];
    const body = counts.filter(Boolean).join(' and ');
    return { id, title: 'New near you', body, subject: { type: 'inbox' } };
  }
  const latestMessage = messages.at(-1);
  const { title, body } = latestMessage;
  return { id, title, body, subject: getSubject(latestMessage) };
}

/** Turns a burst of messages into one alert for everything nearby, and one for each other subject. */
export function createAlertQueue(showAlert) {
  const messagesByAlertId = new Map();
  let timeoutId = null;
  let nextNearbyAlertMs = 0;

  function showCollectedAlerts() {
    if (messagesByAlertId.has(NEARBY_ALERT_ID)) {
      nextNearbyAlertMs = Date.now() + MIN_NEARBY_ALERT_INTERVAL_MS;
    }
    messagesByAlertId.forEach((messages, id) => showAlert(createAlert(id, messages)));
    messagesByAlertId.clear();
    timeoutId = null;
  }

  return {
    addMessage(message) {
      const id = getAlertId(message);
      if (id === NEARBY_ALERT_ID && Date.now() < nextNearbyAlertMs) return;
      messagesByAlertId.set(id, [...(messagesByAlertId.get(id) ?? []), message]);
      timeoutId ??= setTimeout(showCollectedAlerts, BURST_COLLECTION_MS);
    },
    close: () => clearTimeout(timeoutId),
  };
}
