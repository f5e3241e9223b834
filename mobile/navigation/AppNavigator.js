import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { QueryView } from '../components/feedback/QueryView.js';
import { useSession } from '../context/SessionContext.js';
import { SheetProvider } from '../context/SheetContext.js';
import { useCurrentUserQuery } from '../hooks/account/useCurrentUser.js';
import { useConfigQuery } from '../hooks/useConfig.js';
import { SignInScreen } from '../screens/onboarding/SignInScreen.js';
import { TutorialScreen } from '../screens/onboarding/TutorialScreen.js';
import { colors, typography } from '../theme.js';
import { MainTabs } from './MainTabs.js';
import { bookingScreens } from './screens/bookings.js';
import { communityScreens } from './screens/community.js';
import { guidanceScreens } from './screens/guidance.js';
import { hostingScreens } from './screens/hosting.js';
import { moderationScreens } from './screens/moderation.js';
import { notificationScreens } from './screens/notifications.js';
import { offerScreens } from './screens/offers.js';
import { parkingScreens } from './screens/parking.js';

const Stack = createNativeStackNavigator();

const stackScreens = [
  ...bookingScreens,
  ...communityScreens,
  ...guidanceScreens,
  ...hostingScreens,
  ...moderationScreens,
  ...notificationScreens,
  ...offerScreens,
  ...parkingScreens,
];

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.card,
    border: colors.hairline,
  },
};

const screenOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.wordmark,
  headerTitleAlign: 'center',
  headerTitleStyle: typography.title,
};

function SignedInNavigator() {
  const configQuery = useConfigQuery();
  const userQuery = useCurrentUserQuery();
  const pendingQuery = [configQuery, userQuery].find((query) => query.data === undefined);
  if (pendingQuery) return <QueryView query={pendingQuery} />;
  if (!userQuery.data.tutorialDone) return <TutorialScreen />;

  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetProvider>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen
            name="Tabs"
            component={MainTabs}
            options={{ headerShown: false, title: 'Curbloop' }}
          />
          {stackScreens.map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}

export function AppNavigator() {
  const { status } = useSession();

  useEffect(() => {
    if (status !== 'restoring') SplashScreen.hide();
  }, [status]);

  if (status === 'restoring') return null;
  return status === 'signedIn' ? <SignedInNavigator /> : <SignInScreen />;
}
