import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, radii, shadows, sizes, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from '../controls/Touchable.js';

/** @param {{ label: string, icon: string, disabled?: boolean, onPress: Function }[]} props.actions */
export function ActionBar({ actions }) {
  return (
    <View style={styles.bar}>
      {actions.map(({ label, icon, disabled, onPress }) => {
        const color = disabled ? colors.secondary : colors.primary;
        return (
          <Touchable
            key={label}
            label={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.action, disabled && styles.disabled]}
          >
            <Icon name={icon} size={20} color={color} />
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.small },
  action: {
    flexGrow: 1,
    minWidth: '26%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    ...shadows.button,
  },
  disabled: { backgroundColor: colors.input },
});
