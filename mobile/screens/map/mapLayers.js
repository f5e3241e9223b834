import { listingLayer } from '../bookings/listingLayer.js';
import { offerLayer } from '../offers/offerLayer.js';
import { publicLotLayer } from '../parking/publicLotLayer.js';
import { parkingInfoLayer } from '../parkingInfo/parkingInfoLayer.js';
import { reportLayer } from '../reports/reportLayer.js';

/**
 * Each layer has a chip `label` and `icon`. A layer of pins also has:
 * - `getTitle(pin)`: the sheet's title and the marker's accessibility label.
 * - `getMarker(pin)`: the `kind` of its `PinMarker`, and the `text` of a price to show if it fits.
 * - `Details`: the sheet's content, with the props `pin` and `onClose`.
 * - `approximateRadiusMeters`, if its pins are drawn with a circle.
 */
export const MAP_LAYERS = {
  reports: reportLayer,
  offers: offerLayer,
  listings: listingLayer,
  publicLots: publicLotLayer,
  parkingInfo: parkingInfoLayer,
  zones: { label: 'Zones', icon: 'grid-outline' },
};
