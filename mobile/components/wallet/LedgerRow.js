import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme.js';
import { getLedgerLabel } from '../../utils/community/ledgerLabels.js';
import { formatCount, formatDate, formatNumber, formatTime } from '../../utils/format.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { ListRow } from '../content/ListRow.js';

export function LedgerRow({ entry }) {
  const { icon, title } = getLedgerLabel(entry);
  const isCredit = entry.delta > 0;
  const { color, backgroundColor } = isCredit ? tones.success : tones.info;
  const sign = isCredit ? '+' : '−';
  const points = Math.abs(entry.delta);
  const time = `${formatDate(entry.createdAt)}, ${formatTime(entry.createdAt)}`;

  return (
    <View accessible aria-label={`${title}, ${sign}${formatCount(points, 'point')}, ${time}`}>
      <ListRow
        leading={
          <View style={[styles.icon, { backgroundColor }]}>
            <Icon name={icon} size={18} color={color} />
          </View>
        }
        title={title}
        subtitle={time}
        trailing={
          <AppText variant="button" color={isCredit ? colors.green : colors.title}>
            {sign}
            {formatNumber(points)}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
});
