import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton.js';
import { BaseMap } from '../../components/map/BaseMap.js';
import { PinMarker } from '../../components/map/PinMarker.js';
import { RouteLine } from '../../components/map/RouteLine.js';
import { UserMarker } from '../../components/map/UserMarker.js';
import { useGuidanceCamera } from '../../hooks/guidance/useGuidanceCamera.js';
import { colors, sizes, spacing } from '../../theme.js';

export function GuidanceMap({ title, progress, remainder, isMuted, onToggleMute }) {
  const { destination, mode, isDirect } = progress.course;
  const camera = useGuidanceCamera({ destination, mode, remainder });

  return (
    <View style={[styles.frame, progress.hasArrived && styles.arrivedFrame]}>
      <BaseMap {...camera.mapProps} testID="guidance-map">
        {remainder && !progress.hasArrived && (
          // The key makes a new native line, so that no dash pattern is left over.
          <RouteLine key={String(isDirect)} points={remainder.points} isDashed={isDirect} />
        )}
        <PinMarker kind="destination" lat={destination.lat} lng={destination.lng} label={title} />
        {remainder && <UserMarker lat={remainder.position.lat} lng={remainder.position.lng} />}
      </BaseMap>
      <View style={styles.controls}>
        {remainder && (
          <IconButton
            icon={camera.isFollowing ? 'map-outline' : 'navigate-outline'}
            label={camera.isFollowing ? 'Show the whole route' : 'Follow my location'}
            variant="floating"
            onPress={camera.isFollowing ? camera.showOverview : camera.followUser}
          />
        )}
        <IconButton
          icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
          label={isMuted ? 'Unmute directions' : 'Mute directions'}
          variant="floating"
          onPress={onToggleMute}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 3 * sizes.touchTarget, backgroundColor: colors.input },
  // After arrival the panel below needs the room more than the map does.
  arrivedFrame: { minHeight: 96 },
  controls: {
    position: 'absolute',
    top: spacing.medium,
    right: spacing.medium,
    flexDirection: 'row',
    gap: spacing.small,
  },
});
