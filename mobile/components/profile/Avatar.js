import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme.js';
import { AppText } from '../content/AppText.js';

const OWN_TONE = { color: colors.onPrimary, backgroundColor: colors.primary };
const OTHER_TONES = [tones.info, tones.success, tones.warning, tones.error];

function getInitials(name) {
  const words = name.split(/\s+/).slice(0, 2);
  // Destructuring takes a whole code point, where an index would split an emoji.
  return words.map(([firstCharacter]) => firstCharacter.toUpperCase()).join('');
}

function selectTone(name) {
  const checksum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return OTHER_TONES[checksum % OTHER_TONES.length];
}

export function Avatar({ name, size, isOwn, style }) {
  const { color, backgroundColor } = isOwn ? OWN_TONE : selectTone(name);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor }, style]}>
      <AppText
        variant="strong"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
