/** Each text field has the maximum length, and `make` has no spaces. */
export const LONG_NAMED_VEHICLE = {
  colour: 'Metallic red with a black roof',
  make: 'Kraftfahrzeugmanufakturbetrieb',
  model: 'Grand Tourer Long Wheelbase XL',
  plateLast3: 'WMW',
};

export const LONG_NOTE =
  'Outside the pharmacy, behind the white van and opposite the bakery with the awning. Photo: example.com/photos/TheSpotBetweenTheTwoPlaneTrees';

export const LONG_STREET_NAME = 'North Lakeshore Memorial Boulevard Service Road';
export const LONG_PLACE_NAME = 'Donaudampfschifffahrtsgesellschaftsparkhaus';
export const LONG_DISPLAY_NAME = 'DemoWolfeschlegelsteinhausenJr';

export const LONG_NAMED_LISTING = {
  title: `Demo: covered carport behind the ${LONG_PLACE_NAME}`,
  address: `12480 ${LONG_STREET_NAME}, Upper Arlington Heights`,
  rules: LONG_NOTE,
  instructions: LONG_NOTE,
};

/** Gives every street and car park in the page's responses a long name. */
export async function lengthenPlaceNames(page) {
  await page.route(
    /\/(geocode|geocode\/reverse|routes|public-lots|parking-options)\?/,
    async (route) => {
      const response = await route.fetch();
      const body = (await response.text())
        .replace(/\w+ (Street|Avenue)/g, LONG_STREET_NAME)
        .replace(/"\w[\w ]* (Parking|Lot|Garage)\b/g, `"${LONG_PLACE_NAME}`);
      await route.fulfill({ response, body });
    },
  );
}
