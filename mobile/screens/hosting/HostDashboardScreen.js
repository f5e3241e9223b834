import { TabStrip } from '../../components/hosting/TabStrip.js';
import { EarningsTab } from './EarningsTab.js';
import { HostBookingsTab } from './HostBookingsTab.js';
import { ListingsTab } from './ListingsTab.js';

const TABS = { Listings: ListingsTab, Bookings: HostBookingsTab, Earnings: EarningsTab };
const TAB_NAMES = Object.keys(TABS);

/** `route.params.tab` is a key of `TABS`. */
export function HostDashboardScreen({ navigation, route }) {
  const tabName = route.params?.tab ?? 'Listings';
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
