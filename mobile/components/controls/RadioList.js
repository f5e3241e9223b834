import { View } from 'react-native';
import { colors } from '../../theme.js';
import { Icon } from '../content/Icon.js';
import { ListRow } from '../content/ListRow.js';
import { RowCard } from '../layout/Card.js';
import { Touchable } from './Touchable.js';

/** A single choice among texts that are too long for a `ChipGroup`. */
export function RadioList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowCard>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={option}
            aria-checked={option === value}
            onPress={() => onChange(option)}
          >
            <ListRow
              title={option}
              leading={
                option === value ? (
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
