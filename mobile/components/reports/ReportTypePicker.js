import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme.js';
import { REPORT_TYPES } from '../../utils/map/labels.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from '../controls/Touchable.js';

export function ReportTypePicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Report type" style={styles.row}>
      {Object.entries(REPORT_TYPES).map(([type, { label, icon, tone }]) => {
        const isSelected = type === value;
        const { color, backgroundColor } = tones[isSelected ? tone : 'neutral'];
        return (
          <Touchable
            key={type}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              styles.option,
              { backgroundColor, borderColor: isSelected ? color : backgroundColor },
            ]}
          >
            <Icon name={icon} size={32} color={tones[tone].color} />
            <AppText variant="label" color={color} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.large,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
