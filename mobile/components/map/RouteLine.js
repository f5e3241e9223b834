import { memo } from 'react';
import { useAdapters } from '../../context/AdaptersContext.js';
import { colors } from '../../theme.js';
import { toLatLng } from '../../utils/map/regions.js';

const DASH_PATTERN = [4, 12];

export const RouteLine = memo(function RouteLine({ points, isDashed }) {
  const { Polyline } = useAdapters().maps;
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={colors.primary}
      strokeWidth={6}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
});
