import { AppText } from '../content/AppText.js';

/** The attribution that the licence of the imported addresses, routes and car parks requires. */
export function MapDataCredit() {
  return (
    <AppText variant="caption" isCentered>
      © OpenStreetMap contributors
    </AppText>
  );
}
