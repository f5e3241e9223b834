import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { HaloIcon } from '../content/HaloIcon.js';
import { StreetScene } from './StreetScene.js';

export function TutorialPage({ scene, icon, title, message, children }) {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {scene ? <StreetScene scene={scene} /> : <HaloIcon name={icon} />}
      <AppText role="heading" variant="display" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.large,
    paddingHorizontal: spacing.gutter,
  },
});
