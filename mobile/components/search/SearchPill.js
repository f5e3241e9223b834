import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, radii, sizes, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { IconButton } from '../controls/IconButton.js';
import { Touchable } from '../controls/Touchable.js';

/** Shows the chosen destination, or `placeholder`, and opens the search. */
export function SearchPill({ value, placeholder, isLoading, onPress, onClear, style }) {
  return (
    <View style={[styles.pill, style]}>
      <Touchable
        label={value ? `Destination: ${value}` : placeholder}
        accessibilityHint="Opens the address search"
        onPress={() => onPress()}
        style={styles.button}
      >
        <Icon name={value ? 'flag-outline' : 'search-outline'} size={20} />
        <AppText
          variant={value ? 'strong' : 'body'}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.text}
        >
          {value ?? placeholder}
        </AppText>
        {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
      </Touchable>
      {value && <IconButton icon="close-outline" label="Clear destination" onPress={onClear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.tiny,
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.input,
    paddingLeft: spacing.large,
    paddingRight: spacing.small,
  },
  text: { flex: 1 },
});
