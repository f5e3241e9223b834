import { hasLeftDestination } from '@curbloop/domain/guidance/progress.js';
import { calculateRemainder } from '@curbloop/domain/guidance/remainder.js';
import { formatCoordinates } from '@curbloop/domain/map/geometry.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/controls/Button.js';
import { TripSummary } from '../../components/guidance/TripSummary.js';
import { TurnBanner } from '../../components/guidance/TurnBanner.js';
import { BottomPanel } from '../../components/layout/BottomPanel.js';
import { usePosition } from '../../context/PositionContext.js';
import { useGuidance } from '../../hooks/guidance/useGuidance.js';
import { useSpokenGuidance } from '../../hooks/guidance/useSpokenGuidance.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { colors } from '../../theme.js';
import { getBannerContent } from '../../utils/guidance/bannerContent.js';
import { createMapsUrl } from '../../utils/guidance/mapsUrl.js';
import { GuidanceMap } from './GuidanceMap.js';
import { GuidanceNotice } from './GuidanceNotice.js';

function Trip({
  destination,
  title,
  mode,
  announcement,
  isDestinationGone,
  onFix,
  onArrive,
  onRestart,
  footer,
  children,
}) {
  const nowMs = useServerTime(MINUTE_MS);
  const { permission, fix } = usePosition();
  const isOnline = useIsOnline();
  const { progress, isRouteFailing, isRouteLoading } = useGuidance({ destination, mode, fix });
  const { isMuted, toggleMute } = useSpokenGuidance(progress, announcement);
  const remainder = fix && calculateRemainder(progress, fix);
  const { hasArrived } = progress;
  // Releasing the lock fails on Android once the activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const reportFix = useLatestCallback((newFix) => onFix?.(newFix));
  useEffect(() => {
    if (fix) reportFix(fix);
  }, [fix, reportFix]);

  const reportArrival = useLatestCallback(() => onArrive?.());
  useEffect(() => {
    if (hasArrived) reportArrival();
  }, [hasArrived, reportArrival]);

  return (
    <View style={styles.screen}>
      <TurnBanner {...getBannerContent({ progress, remainder, permission, title, isOnline })} />
      <GuidanceMap
        title={title}
        progress={progress}
        remainder={remainder}
        isMuted={isMuted}
        onToggleMute={toggleMute}
      />
      <BottomPanel footer={footer}>
        {!hasArrived && !isDestinationGone && (
          <>
            <TripSummary
              title={title}
              remainder={remainder}
              isRouteLoading={isRouteLoading}
              nowMs={nowMs}
              onOpenMaps={() => Linking.openURL(createMapsUrl(destination, mode))}
            />
            <GuidanceNotice progress={progress} isRouteFailing={isRouteFailing} />
          </>
        )}
        {fix && hasLeftDestination(progress, fix) && (
          <Button
            label="Guide me back"
            icon="navigate-outline"
            variant="secondary"
            onPress={onRestart}
          />
        )}
        {children}
      </BottomPanel>
    </View>
  );
}

/**
 * Turn-by-turn guidance that fills a stack screen. A new `destination` or `mode` starts a new trip.
 *
 * @param {'drive' | 'walk'} [props.mode]
 * @param {string | null} [props.announcement] Spoken once when it appears, unless muted.
 * @param {boolean} [props.isDestinationGone] Hides the time and distance to the destination.
 * @param {() => void} [props.onArrive] Called once for each trip.
 * @param {React.ReactNode} [props.children] The bottom panel's content, shown in every state.
 * @param {React.ReactNode} [props.footer] The part of the bottom panel that does not scroll.
 */
export function GuidanceView({ mode = 'drive', ...tripProps }) {
  const [restartCount, setRestartCount] = useState(0);
  const tripKey = `${restartCount} ${mode} ${formatCoordinates(tripProps.destination)}`;
  return (
    <Trip
      key={tripKey}
      mode={mode}
      onRestart={() => setRestartCount(restartCount + 1)}
      {...tripProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
});
