import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button.js';
import { ErrorNotice, Notice } from '../../components/feedback/Notice.js';
import { TutorialPage } from '../../components/onboarding/TutorialPage.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useDialog } from '../../context/DialogContext.js';
import { useUpdateUser } from '../../hooks/account/useCurrentUser.js';
import { useConfig } from '../../hooks/useConfig.js';
import { colors, spacing } from '../../theme.js';
import { SAFETY_NOTICE } from '../../utils/safetyNotice.js';
import { listTutorialPages } from './tutorialPages.js';

export function TutorialScreen() {
  const { PagerView, backHandler, localNotifications } = useAdapters();
  const showDialog = useDialog();
  const pages = listTutorialPages(useConfig());
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === pages.length - 1;
  const updateUser = useUpdateUser({
    // The last page is the safety notice. A user who skips it gets the notice over the Map.
    onSaved() {
      if (!isLastPage) showDialog({ ...SAFETY_NOTICE, confirmLabel: 'Got it' });
    },
  });

  const showPage = useCallback((index) => {
    setPageIndex(index);
    pagerRef.current.setPage(index);
  }, []);

  useEffect(() => {
    if (pageIndex === 0) return;
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      showPage(pageIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [backHandler, pageIndex, showPage]);

  async function finishTutorial() {
    await localNotifications.requestPermission();
    updateUser.mutate({ tutorialDone: true });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <Button
        label="Skip"
        variant="text"
        disabled={updateUser.isPending}
        onPress={() => updateUser.mutate({ tutorialDone: true })}
        style={styles.skip}
      />
      <PagerView
        ref={pagerRef}
        initialPage={0}
        onPageSelected={(event) => setPageIndex(event.nativeEvent.position)}
        style={styles.pager}
      >
        {pages.map((page, index) => (
          <View
            key={page.title}
            collapsable={false}
            aria-hidden={index !== pageIndex}
            style={styles.page}
          >
            <TutorialPage {...page}>
              {page === SAFETY_NOTICE && (
                <Notice
                  icon="notifications-outline"
                  message="Next, allow notifications to hear about new spots near you."
                />
              )}
            </TutorialPage>
          </View>
        ))}
      </PagerView>
      <View style={styles.footer}>
        <View
          accessible
          role="img"
          aria-label={`Page ${pageIndex + 1} of ${pages.length}`}
          style={styles.dots}
        >
          {pages.map((page, index) => (
            <View key={page.title} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
        <ErrorNotice error={updateUser.error} />
        <Button
          label={isLastPage ? 'Finish' : 'Next'}
          isLoading={updateUser.isPending}
          onPress={isLastPage ? finishTutorial : () => showPage(pageIndex + 1)}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  skip: { alignSelf: 'flex-end', marginRight: spacing.tiny },
  pager: { flex: 1 },
  page: { width: '100%', height: '100%' },
  footer: { gap: spacing.large, padding: spacing.gutter },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.small },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.primaryDisabled },
  currentDot: { width: 24, backgroundColor: colors.primary },
});
