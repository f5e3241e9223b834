import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme.js';
import { formatCount } from '../../utils/format.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from '../controls/Touchable.js';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function StarRating({ title, value, disabled, onChange }) {
  return (
    <View>
      <AppText variant="strong" aria-live="polite" isCentered>
        {title}
      </AppText>
      <View role="radiogroup" aria-label="Rating" style={styles.row}>
        {STAR_COUNTS.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            label={formatCount(stars, 'star')}
            aria-checked={stars === value}
            disabled={disabled}
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <Icon name={stars <= value ? 'star' : 'star-outline'} size={34} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: { width: sizes.input, height: sizes.input, alignItems: 'center', justifyContent: 'center' },
});
