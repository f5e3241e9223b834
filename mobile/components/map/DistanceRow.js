import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { DetailRow } from '../content/DetailRow.js';
import { formatDistance } from '../../utils/format.js';

export function DistanceRow({ from, to }) {
  return (
    <DetailRow
      icon="navigate-outline"
      label="Distance"
      value={formatDistance(calculateDistanceMeters(from, to))}
    />
  );
}
