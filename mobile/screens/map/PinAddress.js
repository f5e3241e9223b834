import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Icon } from '../../components/content/Icon.js';
import { useReverseGeocodeQuery } from '../../hooks/search/useReverseGeocode.js';
import { colors, spacing } from '../../theme.js';
import { splitAddressLabel } from '../../utils/search/labels.js';

const APPROXIMATE_LAYERS = ['offers', 'listings'];

function describeLocation(pin, address) {
  if (pin.streetName) return pin.streetName;
  if (!address) return null;
  // For an approximate position, a house number would point to the wrong door.
  const name = APPROXIMATE_LAYERS.includes(pin.layer)
    ? address.street
    : splitAddressLabel(address.label).title;
  return `Near ${name}`;
}

export function PinAddress({ pin }) {
  const { data: address } = useReverseGeocodeQuery(pin.streetName ? null : pin);
  const text = describeLocation(pin, address);
  if (!text) return null;

  return (
    <View style={styles.row}>
      <Icon name="location-outline" size={16} color={colors.secondary} />
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    marginTop: -spacing.small,
  },
  text: { flex: 1 },
});
