export const PHONE_SIZES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

const devToolsSessions = new WeakMap();

export async function setPhoneSize(page, { width, height, insets }) {
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/**
 * Opens the preview at phone size, with its own storage.
 *
 * @param {object} [options.user] A result of `createApiUser`, who is then signed in.
 * @param {string} [options.permission] The simulated location permission.
 */
export async function openPhone(
  browser,
  { previewUrl, apiUrl, user, position, permission, deviceScaleFactor },
) {
  const context = await browser.newContext({
    deviceScaleFactor,
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  const { accessToken, refreshToken } = user?.getSession() ?? {};
  await context.addInitScript(
    ({ previewOptions, tokens }) => {
      window.previewOptions = previewOptions;
      if (tokens && localStorage.length === 0) {
        localStorage.setItem('tokens', JSON.stringify(tokens));
      }
    },
    {
      previewOptions: {
        apiUrl,
        hasControls: false,
        initialLocation: { position, permission },
      },
      tokens: user && { accessToken, refreshToken },
    },
  );
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(error));
  devToolsSessions.set(page, await context.newCDPSession(page));
  await setPhoneSize(page, PHONE_SIZES.at(-1));
  await page.goto(previewUrl);
  return page;
}

/** @param {string | RegExp} name The control's accessibility label. */
export async function pressControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function waitForText(page, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function movePhone(page, fix) {
  await page.evaluate((newFix) => window.simulatedLocation.moveTo(newFix), fix);
}

export async function setAirplaneMode(page, isOn) {
  await page.context().setOffline(isOn);
  // NetInfo listens for this event, which the browser's emulation does not always send.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

export async function scrollToEnd(page) {
  // In the gutter the wheel reaches the screen, not a map inside it.
  await page.mouse.move(5, page.viewportSize().height / 2);
  await page.mouse.wheel(0, 10_000);
}

export async function pressBack(page) {
  await page.getByLabel(/back$/i).last().click();
}

/** Presses the control `name`, and returns the window that it opens. */
export async function openPopup(page, name) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), pressControl(page, name)]);
  return popup;
}

/** Hides the other layers first, because a nearby pin would merge with the offer's into a cluster. */
export async function pressOfferPin(page) {
  const otherChips = page.getByRole('checkbox', { name: /^(?!Switch Offers)/ });
  await otherChips.first().waitFor();
  for (const chip of await otherChips.all()) {
    if (await chip.isChecked()) await chip.click();
  }
  await pressControl(page, 'Switch Offer');
}

/** Presses "Choose photos" and picks `jpegBuffers` in the browser's file dialog. */
export async function choosePhotos(page, jpegBuffers) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Choose photos'),
  ]);
  await fileChooser.setFiles(
    jpegBuffers.map((buffer, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}
