import { View } from 'react-native';
import { colors } from '../../theme.js';
import { Icon } from '../content/Icon.js';
import { ListRow } from '../content/ListRow.js';
import { RowCard } from '../layout/Card.js';
import { Touchable } from './Touchable.js';

/**
 * A single choice among labels that are too long for a `ChipGroup`.
 *
 * @param {{ value: string, label: string }[]} props.options
 */
export function RadioList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowCard>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <ListRow
              title={option.label}
              leading={
                option.value === value ? (
                  <Icon name="radio-button-on" />
                ) : (
                  <Icon name="radio-button-off" color={colors.secondary} />
                )
              }
            />
          </Touchable>
        ))}
      </RowCard>
    </View>
  );
}
