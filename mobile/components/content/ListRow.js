import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme.js';
import { Touchable } from '../controls/Touchable.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/**
 * `leading` and `trailing` are elements. With `onPress`, the row is a button with a chevron.
 *
 * @param {number} [props.numberOfLines] The limit for each of `title` and `subtitle`.
 * @param {string} [props.trailingLabel] Describes `trailing` in the button's accessibility label.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  numberOfLines,
  trailing,
  trailingLabel,
  isDestructive,
  onPress,
}) {
  const color = isDestructive ? colors.destructive : undefined;
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <AppText variant="strong" color={color} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      label={[title, subtitle, trailingLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward-outline" size={18} color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.input,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1, gap: 2 },
});
