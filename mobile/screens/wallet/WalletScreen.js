import { POINTS_AWARDS } from '@curbloop/domain/points.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { StateMessage } from '../../components/feedback/StateMessage.js';
import { CardCell } from '../../components/layout/CardCell.js';
import { ItemList } from '../../components/layout/ItemList.js';
import { useTabInsets } from '../../components/layout/useTabInsets.js';
import { LedgerRow } from '../../components/wallet/LedgerRow.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useLedgerQuery } from '../../hooks/wallet/usePoints.js';
import { colors, shadows, spacing } from '../../theme.js';
import { Balance } from './Balance.js';
import { EarningGuide } from './EarningGuide.js';
import { VoucherCatalog } from './VoucherCatalog.js';

const SECTIONS = [
  { value: 'ledger', label: 'Activity' },
  { value: 'vouchers', label: 'Vouchers' },
  { value: 'guide', label: 'Earn' },
];

export function WalletScreen() {
  const tabInsets = useTabInsets();
  const isOnline = useIsOnline();
  const ledgerQuery = useLedgerQuery();
  const [section, setSection] = useState('ledger');
  const isLedgerShown = section === 'ledger';
  const entries = isLedgerShown ? (ledgerQuery.data ?? []) : [];

  const header = (
    <View style={styles.header}>
      <Balance />
      <View role="radiogroup" aria-label="Wallet section" style={styles.sections}>
        {SECTIONS.map(({ value, label }) => (
          <View key={value} style={styles.section}>
            <Chip
              label={label}
              isSelected={value === section}
              onPress={() => setSection(value)}
              style={styles.chip}
            />
          </View>
        ))}
      </View>
      {!isOnline && entries.length > 0 && <OfflineNotice action="update" />}
      {section === 'vouchers' && <VoucherCatalog />}
      {section === 'guide' && <EarningGuide />}
      {isLedgerShown && entries.length === 0 && (
        <QueryView query={ledgerQuery}>
          {() => (
            <StateMessage
              icon="sparkles-outline"
              title="No points yet"
              message={`Report an empty spot on the map to earn your first ${POINTS_AWARDS.report} points.`}
              actionLabel="See how to earn"
              onAction={() => setSection('guide')}
            />
          )}
        </QueryView>
      )}
    </View>
  );

  return (
    <ItemList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry, index }) => (
        <CardCell isFirst={index === 0} isLast={index === entries.length - 1}>
          <LedgerRow entry={entry} />
        </CardCell>
      )}
      ListHeaderComponent={header}
      pagedQuery={entries.length > 0 ? ledgerQuery : null}
      contentContainerStyle={{ ...tabInsets, paddingHorizontal: spacing.gutter }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, marginBottom: spacing.medium },
  sections: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  section: { flexGrow: 1 },
  chip: { backgroundColor: colors.card, ...shadows.card },
});
