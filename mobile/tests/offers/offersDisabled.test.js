import { addTestVehicle } from '@curbloop/dev/fixtures/offers.js';
import { screen } from '@testing-library/react-native';
import { deviceAdapters } from '../../adapters/deviceAdapters.js';
import { openMapWithReports } from '../support/map.js';
import { parkCar } from '../support/parking.js';
import { pressControl, pressMarker, renderApp } from '../support/renderApp.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

const OFFER_TERMS = /\boffer|handoff|hand over|leaving|\bblock/i;

startTestServer({ settings: { SWITCH_OFFERS_ENABLED: 'false' } });

/** Waits for `loadedText`, then searches the focused screen and every screen under it. */
async function findOfferMentions(loadedText) {
  await screen.findByText(loadedText);
  const options = { includeHiddenElements: true };
  return [
    ...screen.queryAllByText(OFFER_TERMS, options).map(({ props }) => props.children),
    ...screen
      .queryAllByLabelText(OFFER_TERMS, options)
      .map(({ props }) => props.accessibilityLabel),
  ];
}

describe('with SWITCH_OFFERS_ENABLED=false, Switch Offers are not mentioned', () => {
  it('in the Tutorial', async () => {
    const user = await createTestUser({ tutorialDone: false });
    await deviceAdapters.tokenStore.saveTokens(user.getSession());

    await renderApp();

    expect(await findOfferMentions('Skip')).toEqual([]);
  });

  it('on the Map or My car', async () => {
    await parkCar();

    expect(await findOfferMentions('I parked somewhere else')).toEqual([]);
  });

  it('in the flag form', async () => {
    await openMapWithReports(['full']);
    await pressMarker('Full report');

    await pressControl('Flag this report');

    expect(await findOfferMentions('Send flag')).toEqual([]);
  });

  it('in the Wallet', async () => {
    await renderApp({ user: await createTestUser() });
    await pressControl('Wallet', 'tab');

    await pressControl('See how to earn');

    expect(await findOfferMentions('What points are for')).toEqual([]);
  });

  it('in Profile or its settings', async () => {
    await renderApp({ user: await createTestUser() });
    await pressControl('Profile', 'tab');
    await pressControl('Settings');

    await pressControl('Notification settings');

    expect(await findOfferMentions('Alert area')).toEqual([]);
  });

  it('in the vehicle list or editor', async () => {
    const user = await createTestUser();
    await addTestVehicle(user);
    await addTestVehicle(user, { model: 'Yaris' });
    await renderApp({ user });
    await pressControl('Profile', 'tab');
    await pressControl('Vehicles');

    await pressControl(/^Blue Toyota Yaris/);

    expect(await findOfferMentions('Make this my default')).toEqual([]);
  });
});
