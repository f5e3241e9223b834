import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { IconButton } from '../../components/controls/IconButton.js';
import { useUnreadCount } from '../../hooks/notifications/useInbox.js';
import { BAR_FONT_SCALE_LIMIT, colors, radii, spacing } from '../../theme.js';

const MAX_BADGE_COUNT = 99;

export function InboxButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        color={colors.wordmark}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="tag"
            color={colors.onPrimary}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.control,
    backgroundColor: colors.destructive,
    pointerEvents: 'none',
  },
});
