import { StyleSheet } from 'react-native';
import { colors, shadows, sizes } from '../../theme.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from './Touchable.js';

/** @param {'floating' | 'filled'} [props.variant] `floating` is white with a shadow, for the map. */
export function IconButton({ icon, label, color, variant, disabled, onPress, style }) {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={24} color={disabled ? colors.primaryDisabled : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
  floating: { backgroundColor: colors.card, ...shadows.button },
  filled: { backgroundColor: colors.input },
});
