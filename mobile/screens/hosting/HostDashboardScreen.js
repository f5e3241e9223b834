import { TabStrip } from '../../components/controls/TabStrip.js';
import { useHostListingsQuery } from '../../hooks/hosting/useHostListings.js';
import { EarningsTab } from './EarningsTab.js';
import { HostBookingsTab } from './HostBookingsTab.js';
import { ListingsTab } from './ListingsTab.js';

const TABS = { Listings: ListingsTab, Bookings: HostBookingsTab, Earnings: EarningsTab };
const TAB_NAMES = Object.keys(TABS);

/** The route's `tab` is a key of `TABS`. Its `subjectId` is the listing or booking of a notification. */
export function HostDashboardScreen({ navigation, route }) {
  const { tab, subjectId } = route.params ?? {};
  const listings = useHostListingsQuery().data;
  const isBookingSubject = subjectId && listings?.every((listing) => listing.id !== subjectId);
  const tabName = tab ?? (isBookingSubject ? 'Bookings' : 'Listings');
  const Tab = TABS[tabName];
  return (
    <>
      <TabStrip
        labels={TAB_NAMES}
        selectedIndex={TAB_NAMES.indexOf(tabName)}
        onSelect={(index) => navigation.setParams({ tab: TAB_NAMES[index] })}
      />
      <Tab />
    </>
  );
}
