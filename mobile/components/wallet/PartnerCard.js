import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { formatCount, formatNumber } from '../../utils/format.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { ProgressBar } from '../content/ProgressBar.js';
import { Tag } from '../content/Tag.js';
import { Button } from '../controls/Button.js';
import { Card } from '../layout/Card.js';
import { Hairline } from '../layout/Rows.js';
import { VoucherTerms } from './VoucherTerms.js';

export function PartnerCard({ partner, spendablePoints, disabled, onRedeem }) {
  const { name, description, address, pointsCost, isSoldOut } = partner;
  const canRedeem = !isSoldOut && spendablePoints >= pointsCost;
  const needsPoints = !isSoldOut && spendablePoints < pointsCost;

  return (
    <Card>
      <VoucherTerms description={description} partnerName={name} address={address} />
      <Hairline />
      <View style={styles.costRow}>
        <Icon name="sparkles-outline" size={18} />
        <AppText variant="strong" style={styles.cost}>
          {formatCount(pointsCost, 'point')}
        </AppText>
        {isSoldOut && <Tag tone="neutral" label="Sold out" />}
        {needsPoints && (
          <AppText variant="secondary">
            {formatNumber(pointsCost - spendablePoints)} more to go
          </AppText>
        )}
        {canRedeem && (
          <Button
            label="Redeem"
            accessibilityLabel={`Redeem ${description} at ${name}`}
            disabled={disabled}
            onPress={onRedeem}
          />
        )}
      </View>
      {needsPoints && (
        <ProgressBar label={`Points toward ${name}`} value={spendablePoints} max={pointsCost} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  costRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  cost: { flexGrow: 1 },
});
