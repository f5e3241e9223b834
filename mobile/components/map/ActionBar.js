import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, radii, shadows, sizes, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from '../controls/Touchable.js';

function Action({ label, icon, disabled, onPress }) {
  const color = disabled ? colors.secondary : colors.primary;
  return (
    <Touchable label={label} disabled={disabled} onPress={() => onPress()} style={styles.action}>
      <Icon name={icon} size={20} color={disabled ? colors.primaryDisabled : color} />
      <AppText
        variant={disabled ? 'caption' : 'tag'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** @param {{ label: string, icon: string, disabled?: boolean, onPress: Function }[]} props.actions */
export function ActionBar({ actions }) {
  return (
    <View style={styles.bar}>
      {actions.map((action, index) => (
        <Fragment key={action.label}>
          {index > 0 && <View style={styles.divider} />}
          <Action {...action} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.card,
    ...shadows.button,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minHeight: sizes.button,
  },
  divider: { width: 1, marginVertical: spacing.medium, backgroundColor: colors.hairline },
});
