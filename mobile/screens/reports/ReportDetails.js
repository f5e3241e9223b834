import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Button } from '../../components/controls/Button.js';
import { Rows } from '../../components/layout/Rows.js';
import { usePosition } from '../../context/PositionContext.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatAge, formatDistance } from '../../utils/format.js';

export function ReportDetails({ pin: report }) {
  const navigation = useNavigation();
  const { fix } = usePosition();
  const nowMs = useServerTime(10 * SECOND_MS);
  const destination = { lat: report.lat, lng: report.lng };

  return (
    <>
      <Rows>
        <DetailRow
          icon="time-outline"
          label="Reported"
          value={formatAge(report.createdAt, nowMs)}
        />
        {report.spaces && (
          <DetailRow icon="car-outline" label="Free spaces" value={report.spaces} />
        )}
        {fix && (
          <DetailRow
            icon="navigate-outline"
            label="Distance"
            value={formatDistance(calculateDistanceMeters(fix, report))}
          />
        )}
      </Rows>
      <Button
        label="Navigate"
        icon="navigate-outline"
        onPress={() => navigation.navigate('Guidance', { destination, title: 'Reported spot' })}
      />
      <Button
        label="Flag this report"
        icon="flag-outline"
        variant="text"
        onPress={() => navigation.navigate('Flag', { targetType: 'report', targetId: report.id })}
      />
    </>
  );
}
