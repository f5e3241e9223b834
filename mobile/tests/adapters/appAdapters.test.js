import { EventEmitter, once } from 'node:events';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { crashlyticsReporter } from '../../adapters/crashlyticsReporter.js';
import { NativeDateTimePicker } from '../../adapters/NativeDateTimePicker.js';
import { createSocketPushGateway } from '../../adapters/socketPushGateway.js';
import { createQueryClient } from '../../api/queryClient.js';
import { CrashBoundary } from '../../components/feedback/CrashBoundary.js';
import { device } from '../native/device.js';
import { pickDateTime } from '../support/dateTimePicker.js';

describe('CrashBoundary with crashlyticsReporter', () => {
  let isBroken;

  function Content() {
    if (isBroken) throw new Error('render failed');
    return <Text>Map</Text>;
  }

  function renderCrash(crashReporter = crashlyticsReporter) {
    isBroken = true;
    // React logs each error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    render(
      <CrashBoundary crashReporter={crashReporter}>
        <Content />
      </CrashBoundary>,
    );
    errorLog.mockRestore();
  }

  it('sends the error to Crashlytics', async () => {
    const reportEvent = once(device.events, 'crashReport');

    renderCrash();

    expect(await reportEvent).toMatchObject([{ message: 'render failed' }]);
  });

  it('shows its message when the report cannot be sent', async () => {
    renderCrash({ reportCrash: () => Promise.reject(new Error('the network is unreachable')) });

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('hides the splash screen after a crash at launch', () => {
    renderCrash();

    expect(device.isSplashVisible).toBe(false);
  });

  it('renders the app again after Reopen', () => {
    renderCrash();
    isBroken = false;

    fireEvent.press(screen.getByRole('button', { name: 'Reopen Curbloop' }));

    expect(screen.getByText('Map')).toBeOnTheScreen();
  });
});

describe('NativeDateTimePicker', () => {
  it.each([
    ['date', '2027-03-10', '2027-03-14'],
    ['time', '12:00', '02:30'],
  ])('gives the chosen %s as text', async (mode, value, chosenValue) => {
    const values = [];
    render(
      <NativeDateTimePicker
        mode={mode}
        label="Start"
        value={value}
        onChange={(nextValue) => values.push(nextValue)}
      />,
    );

    await pickDateTime('Start', chosenValue);

    await waitFor(() => expect(values).toEqual([chosenValue]));
  });
});

describe('socketPushGateway', () => {
  const REGISTERED_AT = '2027-03-10T12:00:00Z';
  const NEW_ITEM = { id: 'new', isRead: false, createdAt: '2027-03-10T12:00:05Z' };
  let gateway;

  beforeEach(() => jest.useFakeTimers());
  afterEach(async () => {
    await gateway.unregister();
    jest.useRealTimers();
  });

  async function registerGateway() {
    let inboxItems = [];
    const deliveredIds = [];
    const socket = new EventEmitter();
    const httpClient = {
      get: async () => ({ items: inboxItems }),
      getServerTimeMs: () => Date.parse(REGISTERED_AT),
    };
    gateway = createSocketPushGateway({ socket, httpClient, queryClient: createQueryClient() });
    gateway.onMessage(({ id }) => deliveredIds.push(id));
    await gateway.register('user');

    async function changeInbox(items, eventName = 'push') {
      inboxItems = items;
      socket.emit(eventName);
      await jest.advanceTimersByTimeAsync(1000);
    }

    return { deliveredIds, changeInbox };
  }

  it('delivers each message once', async () => {
    const { deliveredIds, changeInbox } = await registerGateway();
    await changeInbox([NEW_ITEM]);

    await changeInbox([{ ...NEW_ITEM, id: 'newer' }, NEW_ITEM]);

    expect(deliveredIds).toEqual(['new', 'newer']);
  });

  it('delivers a missed message when the socket reconnects', async () => {
    const { deliveredIds, changeInbox } = await registerGateway();

    await changeInbox([NEW_ITEM], 'connect');

    expect(deliveredIds).toEqual(['new']);
  });

  it('skips a message from before the launch', async () => {
    const { deliveredIds, changeInbox } = await registerGateway();

    await changeInbox([{ ...NEW_ITEM, createdAt: '2027-03-10T11:59:00Z' }]);

    expect(deliveredIds).toEqual([]);
  });

  it('delivers nothing after unregister', async () => {
    const { deliveredIds, changeInbox } = await registerGateway();
    await gateway.unregister();

    await changeInbox([NEW_ITEM]);

    expect(deliveredIds).toEqual([]);
  });
});
