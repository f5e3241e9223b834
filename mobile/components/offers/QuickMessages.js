import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { MESSAGE_LABELS } from '../../utils/offers/messages.js';
import { Chip } from '../controls/Chip.js';

const QUICK_MESSAGE_CODES = ['on_way', 'here', 'leaving'];

/** The chip of `lastSentCode` is selected, which shows that the message was delivered. */
export function QuickMessages({ lastSentCode, disabled, onSend }) {
  return (
    <View role="radiogroup" aria-label="Send a quick message" style={styles.row}>
      {QUICK_MESSAGE_CODES.map((code) => (
        <View key={code} style={styles.cell}>
          <Chip
            label={MESSAGE_LABELS[code]}
            isSelected={code === lastSentCode}
            disabled={disabled}
            onPress={() => onSend(code)}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  cell: { flexGrow: 1 },
  chip: { paddingHorizontal: spacing.tiny },
});
