import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Tag } from '../content/Tag.js';

export function HourlyPrice({ listing, isVerified }) {
  return (
    <View style={styles.row}>
      <AppText variant="title" color={colors.primary}>
        {formatMoney(listing.pricePerHourCents, listing.currency)}
        <AppText variant="label" color={colors.secondary}>
          {' '}
          per hour
        </AppText>
      </AppText>
      {isVerified && <Tag label="Verified" icon="shield-checkmark-outline" tone="success" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
