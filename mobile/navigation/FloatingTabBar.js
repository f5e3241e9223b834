import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/content/AppText.js';
import { Icon } from '../components/content/Icon.js';
import { Touchable } from '../components/controls/Touchable.js';
import { FrostedBackground } from '../components/layout/FrostedBackground.js';
import { BAR_FONT_SCALE_LIMIT, colors, shadows, sizes, spacing, withAlpha } from '../theme.js';

const TAB_ICONS = {
  Map: 'map-outline',
  Bookings: 'calendar-outline',
  Wallet: 'wallet-outline',
  Leaderboard: 'trophy-outline',
  Profile: 'person-outline',
};

export function FloatingTabBar({ state, navigation, insets }) {
  return (
    <View style={[styles.bar, { bottom: insets.bottom + sizes.tabBarOffset }]}>
      <View style={[StyleSheet.absoluteFill, styles.clip]}>
        <FrostedBackground />
      </View>
      <View role="tablist" style={[styles.tabs, styles.clip]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.primary : colors.title;
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={TAB_ICONS[name]} color={color} />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                style={styles.label}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.medium,
    right: spacing.medium,
    borderRadius: sizes.tabBar / 2,
    ...shadows.floating,
  },
  clip: { overflow: 'hidden', borderRadius: sizes.tabBar / 2 },
  tabs: {
    flexDirection: 'row',
    height: sizes.tabBar,
    padding: spacing.tiny,
    backgroundColor: colors.primaryMedium,
  },
  tab: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.tabBar / 2,
  },
  selectedTab: { backgroundColor: withAlpha(colors.card, 0.8) },
  label: { fontSize: 11, fontWeight: '600' },
});
