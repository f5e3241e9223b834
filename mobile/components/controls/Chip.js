import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from './Touchable.js';

/** @param {'radio' | 'checkbox' | 'button'} [props.role] */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  role = 'radio',
  isSelected,
  disabled,
  onPress,
  style,
}) {
  const unselectedColor = disabled ? colors.secondary : colors.body;
  const color = isSelected ? colors.onPrimary : unselectedColor;
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, style, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
