import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/content/AppText.js';
import { Logo } from '../../components/content/Logo.js';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice } from '../../components/feedback/Notice.js';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen.js';
import { StreetScene } from '../../components/onboarding/StreetScene.js';
import { useSignIn } from '../../hooks/account/useSignIn.js';
import { colors, spacing } from '../../theme.js';

export function SignInScreen() {
  const { signIn, isPending, error } = useSignIn();
  const isShortScreen = useIsShortScreen();
  return (
    <LinearGradient
      colors={[colors.pinBorder, colors.card]}
      locations={[0, 0.4]}
      style={styles.screen}
    >
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo size={56} />
            <AppText variant="wordmark" style={styles.wordmark}>
              Curbloop
            </AppText>
          </View>
          {!(error && isShortScreen) && <StreetScene scene="offers" />}
          <View style={styles.text}>
            <AppText role="heading" variant="display" isCentered>
              Stop circling.
            </AppText>
            <AppText isCentered>
              Street spots, car parks and driveways, kept up to date by drivers near you.
            </AppText>
          </View>
        </ScrollView>
        <View style={styles.footer}>
          <ErrorNotice error={error} />
          <Button label={error ? 'Retry' : 'Sign in'} isLoading={isPending} onPress={signIn} />
          <AppText variant="caption" isCentered>
            New here? Create an account on the next page.
          </AppText>
        </View>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.gutter, padding: spacing.gutter },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
  },
  wordmark: { fontSize: 28 },
  text: { gap: spacing.small },
  footer: { gap: spacing.medium, padding: spacing.gutter, paddingTop: spacing.small },
});
