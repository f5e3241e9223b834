import {
  BURST_COLLECTION_MS,
  createAlertQueue,
  MIN_NEARBY_ALERT_INTERVAL_MS,
} from '../../utils/notifications/alertQueue.js';

const REPORT = { type: 'report', refId: 'report-1', body: 'report', position: { lat: 1, lng: 2 } };
const OFFER = { type: 'offer', refId: 'offer-1', body: 'offer', position: { lat: 1, lng: 2 } };
const HANDOFF = { type: 'handoff', refId: 'offer-2', body: 'accepted', position: null };

let alertBodies;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  alertBodies = [];
  queue = createAlertQueue((alert) => alertBodies.push(alert.body));
});

afterEach(() => jest.useRealTimers());

function receiveBurst(messages) {
  messages.forEach(queue.addMessage);
  jest.advanceTimersByTime(BURST_COLLECTION_MS);
}

describe('createAlertQueue', () => {
  it('shows one alert for a burst of reports and offers', () => {
    receiveBurst([REPORT, OFFER, REPORT]);

    expect(alertBodies).toEqual(['1 Switch Offer and 2 parking reports']);
  });

  it('shows no second nearby alert within the minimum interval', () => {
    receiveBurst([REPORT]);
    jest.advanceTimersByTime(MIN_NEARBY_ALERT_INTERVAL_MS - 1);

    receiveBurst([OFFER]);

    expect(alertBodies).toEqual(['report']);
  });

  it('shows a nearby alert again after the minimum interval', () => {
    receiveBurst([REPORT]);
    jest.advanceTimersByTime(MIN_NEARBY_ALERT_INTERVAL_MS);

    receiveBurst([OFFER]);

    expect(alertBodies).toEqual(['report', 'offer']);
  });

  it('shows a handoff alert right after a nearby alert', () => {
    receiveBurst([REPORT]);

    receiveBurst([HANDOFF]);

    expect(alertBodies).toEqual(['report', 'accepted']);
  });

  it('shows only the latest of a burst about one handoff', () => {
    receiveBurst([HANDOFF, { ...HANDOFF, body: 'cancelled' }]);

    expect(alertBodies).toEqual(['cancelled']);
  });

  it('shows nothing after it is closed', () => {
    queue.addMessage(HANDOFF);

    queue.close();

    jest.runAllTimers();
    expect(alertBodies).toEqual([]);
  });
});
