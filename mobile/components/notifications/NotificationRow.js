import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import { formatAge, formatDistance } from '../../utils/format.js';
import { TYPE_LABELS } from '../../utils/notifications/typeLabels.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from '../controls/Touchable.js';

/** Without `onPress`, the row is plain text. `distanceMeters` is null when it is unknown. */
export function NotificationRow({ notification, isNew, distanceMeters, nowMs, onPress }) {
  const { type, title, body, createdAt } = notification;
  const age = formatAge(createdAt, nowMs);
  const details = distanceMeters === null ? age : `${formatDistance(distanceMeters)} away · ${age}`;
  const label = `${isNew ? 'New: ' : ''}${title}. ${body} ${details}`;
  const rowStyle = [styles.row, isNew && styles.newRow];
  const content = (
    <>
      <View style={[styles.iconCircle, isNew && styles.newIconCircle]}>
        <Icon name={TYPE_LABELS[type].icon} color={isNew ? colors.onPrimary : colors.primary} />
      </View>
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary" color={colors.body}>
          {body}
        </AppText>
        <AppText variant="caption">{details}</AppText>
      </View>
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={rowStyle}>
      {content}
      <Icon name="chevron-forward-outline" size={18} color={colors.secondary} />
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
  newRow: { backgroundColor: colors.primaryFaint },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.primaryLight,
  },
  newIconCircle: { backgroundColor: colors.primary },
  text: { flex: 1, gap: 2 },
});
