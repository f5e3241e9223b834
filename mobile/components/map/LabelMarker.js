import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';
import { colors, radii, spacing, withAlpha } from '../../theme.js';
import { AppText } from '../content/AppText.js';

const CLUSTER_HEIGHT = 44;
const PRICE_HEIGHT = 32;
// Prices and clusters stand above their position, as pins do, so that they do not cover a pin to
// the south. Google Maps reads `anchor`, and Apple Maps `centerOffset`.
const PLACEMENTS = {
  cluster: { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -CLUSTER_HEIGHT / 2 } },
  price: { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PRICE_HEIGHT / 2 } },
  rank: { anchor: { x: 0.5, y: 0.5 } },
  zone: { anchor: { x: 0.5, y: 0.5 } },
};
const TEXT_PROPS = {
  cluster: { variant: 'strong', color: colors.onPrimary },
  price: { variant: 'label', color: colors.primary },
  rank: { variant: 'tag', color: colors.onPrimary },
  zone: { variant: 'tag' },
};

/** @param {'cluster' | 'price' | 'rank' | 'zone'} props.variant `onPress` receives `id`. */
export const LabelMarker = memo(function LabelMarker({
  id,
  variant,
  lat,
  lng,
  text,
  label,
  onPress,
}) {
  const { Marker } = useAdapters().maps;
  const markerRef = useRef(null);
  return (
    <Marker
      ref={markerRef}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      {...PLACEMENTS[variant]}
      tracksViewChanges={false}
      zIndex={variant === 'zone' ? 1 : 3}
      onPress={() => onPress?.(id)}
    >
      {/* Android shows a bitmap of this view, which is redrawn after each new text is laid out. */}
      <View
        key={text}
        collapsable={false}
        onLayout={() => markerRef.current?.redraw()}
        style={[styles.pill, styles[variant]]}
      >
        <AppText {...TEXT_PROPS[variant]} allowFontScaling={false} numberOfLines={1}>
          {text}
        </AppText>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.control,
  },
  cluster: {
    minWidth: 44,
    height: CLUSTER_HEIGHT,
    borderWidth: 4,
    borderColor: colors.pinBorder,
    backgroundColor: colors.wordmark,
  },
  price: {
    minWidth: 44,
    height: PRICE_HEIGHT,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  rank: {
    width: 26,
    height: 26,
    paddingHorizontal: 0,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  zone: { height: 24, backgroundColor: withAlpha(colors.card, 0.85) },
});
