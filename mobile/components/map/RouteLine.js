import { memo } from 'react';
import { useAdapters } from '../../context/AdaptersContext.js';
import { colors } from '../../theme.js';
import { toLatLng } from '../../utils/map/regions.js';

export const RouteLine = memo(function RouteLine({ points }) {
  const { Polyline } = useAdapters().maps;
  return (
    <Polyline coordinates={points.map(toLatLng)} strokeColor={colors.primary} strokeWidth={6} />
  );
});
