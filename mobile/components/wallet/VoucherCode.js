import { setStringAsync } from 'expo-clipboard';
import { Platform, StyleSheet, View } from 'react-native';
import { useToast } from '../../context/ToastContext.js';
import { colors, radii, spacing } from '../../theme.js';
import { formatCount, formatDate } from '../../utils/format.js';
import { AppText } from '../content/AppText.js';
import { IconButton } from '../controls/IconButton.js';
import { VoucherTerms } from './VoucherTerms.js';

export function VoucherCode({ voucher }) {
  const { code, description, partnerName, address, pointsCost, redeemedAt } = voucher;
  const showToast = useToast();

  async function copyCode() {
    await setStringAsync(code);
    showToast('Code copied.');
  }

  return (
    <>
      <VoucherTerms description={description} partnerName={partnerName} address={address} />
      <View style={styles.codeBox}>
        <AppText selectable variant="title" color={colors.wordmark} style={styles.code}>
          {code}
        </AppText>
        <IconButton icon="copy-outline" label={`Copy code ${code}`} onPress={copyCode} />
      </View>
      <AppText variant="caption">
        Show or enter this code when you pay. Redeemed {formatDate(redeemedAt)} for{' '}
        {formatCount(pointsCost, 'point')}.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.small,
    paddingLeft: spacing.large,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryStrong,
    borderRadius: radii.card,
    backgroundColor: colors.primaryFaint,
  },
  // A monospace font distinguishes 0 from O and 1 from l.
  code: { flex: 1, letterSpacing: 1, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
