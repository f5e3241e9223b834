import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { AppText } from '../content/AppText.js';

export function VoucherTerms({ description, partnerName, address }) {
  return (
    <View accessible style={styles.terms}>
      <AppText variant="button">{description}</AppText>
      <AppText variant="label" color={colors.primary}>
        {partnerName}
      </AppText>
      {address !== '' && <AppText variant="secondary">{address}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ terms: { gap: 3 } });
