import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme.js';

/** The padding that keeps a tab's content clear of the floating header and tab bar. */
export function useTabInsets() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: insets.top + sizes.header + spacing.small,
    paddingBottom: insets.bottom + sizes.tabBarOffset + sizes.tabBar + spacing.medium,
  };
}
