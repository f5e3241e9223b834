import { MAX_FIX_AGE_MS } from '@curbloop/domain/map/reports.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { Platform } from 'react-native';
import { deviceLocation } from '../../adapters/deviceLocation.js';
import { localNotifications } from '../../adapters/localNotifications.js';
import { secureTokenStore } from '../../adapters/secureTokenStore.js';
import { device } from '../native/device.js';
import { emitLocation, locationService } from '../native/location.js';
import {
  notificationCenter,
  resetNotificationCenter,
  tapNotification,
} from '../native/notifications.js';

describe('deviceLocation', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startWatch() {
    const fixes = [];
    const subscription = await deviceLocation.watchFixes((fix) => fixes.push(fix));
    return { fixes, subscription };
  }

  it.each([
    ['undetermined', { status: 'undetermined', canAskAgain: true }],
    ['denied', { status: 'denied', canAskAgain: true }],
    ['blocked', { status: 'denied', canAskAgain: false }],
    ['approximate', { status: 'granted', ios: { accuracy: 'reduced' } }],
    ['approximate', { status: 'granted', android: { accuracy: 'coarse' } }],
    ['precise', { status: 'granted', android: { accuracy: 'fine' } }],
  ])('reports %s for the permission %j', async (expected, permission) => {
    locationService.permission = permission;

    expect(await deviceLocation.getPermission()).toBe(expected);
  });

  it('reports denied while location services are off', async () => {
    locationService.isEnabled = false;

    expect(await deviceLocation.getPermission()).toBe('denied');
  });

  if (Platform.OS === 'android') {
    it.each([
      ['precise', true],
      ['denied', false],
    ])('reports %s when the answer to the settings dialog is %s', async (expected, answer) => {
      Object.assign(locationService, { isEnabled: false, acceptsSettingsDialog: answer });

      expect(await deviceLocation.requestPermission()).toBe(expected);
    });

    it('opens no settings dialog when a watch starts', async () => {
      locationService.isEnabled = false;

      await startWatch();

      expect(locationService.settingsDialogCount).toBe(0);
    });
  }

  it('converts a location to a fix', async () => {
    const { fixes } = await startWatch();

    emitLocation({ latitude: 52, longitude: 5, accuracy: 8, speed: 12, heading: 90 });

    expect(fixes).toEqual([
      {
        lat: 52,
        lng: 5,
        accuracyMeters: 8,
        speedMetersPerSecond: 12,
        headingDegrees: 90,
        timestampMs: Date.now(),
      },
    ]);
  });

  it.each([
    { speed: 3, heading: -1 },
    { speed: 0, heading: 0 },
  ])('reports no heading for %j', async (coords) => {
    const { fixes } = await startWatch();

    emitLocation(coords);

    expect(fixes[0].headingDegrees).toBeNull();
  });

  it('keeps the fix recent while a stationary phone sends none', async () => {
    const { fixes } = await startWatch();
    emitLocation();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(Date.now() - fixes.at(-1).timestampMs).toBeLessThan(MAX_FIX_AGE_MS);
  });

  it('delivers no fix after the watch is removed', async () => {
    const { fixes, subscription } = await startWatch();

    subscription.remove();
    emitLocation();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(fixes).toEqual([]);
  });
});

describe('secureTokenStore', () => {
  const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

  beforeEach(() => secureTokenStore.saveTokens(TOKENS));

  it('loads the saved tokens', async () => {
    expect(await secureTokenStore.loadTokens()).toEqual(TOKENS);
  });

  it('ignores the tokens of an earlier install', async () => {
    await device.storage.clear();

    expect(await secureTokenStore.loadTokens()).toBeNull();
  });

  it('removes cleared tokens from the keychain', async () => {
    await secureTokenStore.clearTokens();

    expect(device.keychain.size).toBe(0);
  });

  it('does not load cleared tokens that the keychain failed to delete', async () => {
    device.isKeychainLocked = true;
    await secureTokenStore.clearTokens();
    device.isKeychainLocked = false;

    expect(await secureTokenStore.loadTokens()).toBeNull();
  });

  it('does not load tokens that the keychain failed to replace', async () => {
    device.isKeychainLocked = true;
    await secureTokenStore.saveTokens({ accessToken: 'next', refreshToken: 'next' });
    device.isKeychainLocked = false;

    expect(await secureTokenStore.loadTokens()).toBeNull();
  });
});

describe('localNotifications', () => {
  const REMINDER = {
    id: 'meter',
    title: 'Time to move your car',
    body: 'Your parking ends soon.',
    subject: { type: 'my_car' },
    date: new Date('2027-03-10T12:00:00Z'),
  };

  async function tapReminder() {
    await localNotifications.scheduleReminder(REMINDER);
    tapNotification(notificationCenter.requests[0]);
  }

  function listLaunchSubjects() {
    const subjects = [];
    localNotifications.watchTaps((subject) => subjects.push(subject)).remove();
    return subjects;
  }

  it.each(['granted', 'denied', 'blocked'])('reports the %s permission', async (permission) => {
    resetNotificationCenter(permission);

    expect(await localNotifications.getPermission()).toBe(permission);
  });

  it('schedules a reminder for its date', async () => {
    await localNotifications.scheduleReminder(REMINDER);

    expect(notificationCenter.requests).toMatchObject([
      { identifier: 'meter', trigger: { type: 'date', timestamp: REMINDER.date.getTime() } },
    ]);
  });

  it('cancels every reminder in clearAll', async () => {
    await localNotifications.scheduleReminder(REMINDER);

    await localNotifications.clearAll();

    expect(notificationCenter.requests).toEqual([]);
  });

  it('reports the tap that launched the app', async () => {
    await tapReminder();

    expect(listLaunchSubjects()).toEqual([REMINDER.subject]);
  });

  it('reports that tap only once', async () => {
    await tapReminder();
    listLaunchSubjects();

    expect(listLaunchSubjects()).toEqual([]);
  });
});
