import { useAdapters } from '../../context/AdaptersContext.js';
import { colors } from '../../theme.js';
import { toLatLng } from '../../utils/map/regions.js';

export function ApproximateArea({ center, radiusMeters }) {
  const { Circle } = useAdapters().maps;
  return (
    <Circle
      center={toLatLng(center)}
      radius={radiusMeters}
      fillColor={colors.primaryLight}
      strokeColor={colors.primaryStrong}
      strokeWidth={1}
    />
  );
}
