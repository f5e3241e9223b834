import { getFocusedRouteNameFromRoute, useNavigationState } from '@react-navigation/native';

/** The name of the stack screen or tab that the user sees. Call it from a screen of the root stack. */
export function useFocusedScreenName() {
  return useNavigationState(({ routes, index }) => {
    const route = routes[index];
    if (route.name !== 'Tabs') return route.name;
    // The tabs have no state until the user first leaves the Map.
    return getFocusedRouteNameFromRoute(route) ?? 'Map';
  });
}
