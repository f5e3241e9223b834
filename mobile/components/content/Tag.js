import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** @param {string} [props.tone] A key of the theme's `tones`. */
export function Tag({ label, icon, tone = 'info' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="tag" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
});
