import { isDirectOption, isUsableOption } from '@curbloop/domain/parking/options.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme.js';
import { formatDuration } from '../../utils/format.js';
import { describeOption } from '../../utils/parking/optionLabels.js';
import { AppText } from '../content/AppText.js';
import { Button } from '../controls/Button.js';
import { Card } from '../layout/Card.js';
import { useIsShortScreen } from '../layout/useIsShortScreen.js';
import { OptionSummary } from './OptionSummary.js';

function TravelTime({ label, seconds, isEstimate }) {
  return (
    <View accessible>
      <AppText variant="strong">{`${isEstimate ? '~' : ''}${formatDuration(seconds * SECOND_MS)}`}</AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

export function OptionCard({ option, rank, nowMs, hasDriveTime, onChoose }) {
  const isShortScreen = useIsShortScreen();
  const { title, actionLabel } = describeOption(option, nowMs);
  const { driveSeconds, walkSeconds, isEstimate } = option;
  return (
    <Card style={styles.card}>
      <OptionSummary option={option} rank={rank} nowMs={nowMs} />
      <View style={[styles.footer, !isShortScreen && styles.indentedFooter]}>
        {hasDriveTime && (
          <TravelTime label="drive" seconds={driveSeconds} isEstimate={isEstimate} />
        )}
        <TravelTime label="walk" seconds={walkSeconds} isEstimate={isEstimate} />
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${title}`}
          icon={isDirectOption(option) ? 'navigate-outline' : undefined}
          variant="secondary"
          disabled={!isUsableOption(option)}
          onPress={() => onChoose(option)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingVertical: spacing.medium },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.medium,
    rowGap: spacing.tiny,
  },
  indentedFooter: { paddingLeft: 52 },
  action: { flexShrink: 1, minWidth: 84, minHeight: sizes.touchTarget, marginLeft: 'auto' },
});
