import { formatVehicleName } from '@curbloop/domain/offers/vehicles.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import {
  IoCheckmark,
  IoClose,
  IoInformation,
  IoSwapHorizontal,
  IoTimeOutline,
} from 'react-icons/io5';
import { formatTime } from '../../utils/format.js';
import { CATEGORY_LABELS } from '../../utils/labels.js';

const REPORT_PINS = {
  empty: { color: 'green', symbol: <IoCheckmark /> },
  busy: { color: 'yellow', symbol: <IoTimeOutline /> },
  full: { color: 'red', symbol: <IoClose /> },
};

/** For each layer of `GET /map`, its name and how one of its pins looks. */
export const LIVE_LAYERS = {
  reports: {
    label: 'Reports',
    describePin: ({ type, createdAt }) => ({
      ...REPORT_PINS[type],
      title: `${CATEGORY_LABELS[type]} report`,
      detail: `Posted at ${formatTime(createdAt)}`,
    }),
  },
  offers: {
    label: 'Switch Offers',
    describePin: ({ vehicle, leaveAt }) => ({
      color: 'blue',
      symbol: <IoSwapHorizontal />,
      title: 'Switch Offer',
      detail: `${formatVehicleName(vehicle)}, leaving at ${formatTime(leaveAt)}`,
    }),
  },
  listings: {
    label: 'Listings',
    describePin: ({ title, streetName, pricePerHourCents, currency }) => ({
      symbol: formatMoney(pricePerHourCents, currency, { isCompact: true }),
      title,
      detail: streetName,
    }),
  },
  parkingInfo: {
    label: 'Parking Info',
    describePin: ({ category }) => ({
      color: 'grey',
      symbol: <IoInformation />,
      title: 'Parking Info',
      detail: CATEGORY_LABELS[category],
    }),
  },
};
