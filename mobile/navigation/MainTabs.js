import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BookingsScreen } from '../screens/bookings/BookingsScreen.js';
import { LeaderboardScreen } from '../screens/leaderboard/LeaderboardScreen.js';
import { MapScreen } from '../screens/map/MapScreen.js';
import { ProfileScreen } from '../screens/profile/ProfileScreen.js';
import { WalletScreen } from '../screens/wallet/WalletScreen.js';
import { colors } from '../theme.js';
import { FloatingTabBar } from './FloatingTabBar.js';
import { SessionEffects } from './SessionEffects.js';
import { TabHeader } from './TabHeader.js';

const Tab = createBottomTabNavigator();

const screenOptions = {
  header: () => <TabHeader />,
  headerTransparent: true,
  sceneStyle: { backgroundColor: colors.background },
};

export function MainTabs() {
  return (
    <>
      <Tab.Navigator
        screenOptions={screenOptions}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Bookings" component={BookingsScreen} />
        <Tab.Screen name="Wallet" component={WalletScreen} />
        <Tab.Screen name="Leaderboard" component={LeaderboardScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <SessionEffects />
    </>
  );
}
