import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.medium, marginTop: spacing.section - spacing.large },
});
