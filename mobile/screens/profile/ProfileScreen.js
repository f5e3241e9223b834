import { ScrollView, StyleSheet } from 'react-native';
import { useTabInsets } from '../../components/layout/useTabInsets.js';
import { spacing } from '../../theme.js';
import { ProfileLinks } from './ProfileLinks.js';

export function ProfileScreen() {
  const tabInsets = useTabInsets();
  return (
    <ScrollView contentContainerStyle={[styles.content, tabInsets]}>
      <ProfileLinks />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, paddingHorizontal: spacing.gutter },
});
