import { pressControl } from './phone.js';

/** Hides the other layers first, because a nearby pin would merge with the offer's into a cluster. */
export async function pressOfferPin(page) {
  const otherChips = page.getByRole('checkbox', { name: /^(?!Switch Offers)/ });
  await otherChips.first().waitFor();
  for (const chip of await otherChips.all()) {
    if (await chip.isChecked()) await chip.click();
  }
  await pressControl(page, 'Switch Offer');
}
