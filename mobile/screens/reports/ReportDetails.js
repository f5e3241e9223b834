import { SECOND_MS } from '@curbloop/domain/time.js';
import { useNavigation } from '@react-navigation/native';
import { DetailRow } from '../../components/content/DetailRow.js';
import { Button } from '../../components/controls/Button.js';
import { Notice } from '../../components/feedback/Notice.js';
import { Rows } from '../../components/layout/Rows.js';
import { DistanceRow } from '../../components/map/DistanceRow.js';
import { usePosition } from '../../context/PositionContext.js';
import { useIsReportGone } from '../../hooks/map/useIsReportGone.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatAge } from '../../utils/format.js';
import { FlagButton } from '../moderation/FlagButton.js';

export function ReportDetails({ pin: report }) {
  const navigation = useNavigation();
  const { fix } = usePosition();
  const nowMs = useServerTime(10 * SECOND_MS);
  const isGone = useIsReportGone(report, nowMs);

  function startGuidance() {
    if (report.type === 'empty') {
      const option = { ...report, type: 'report', evidenceAt: report.createdAt };
      navigation.navigate('ParkingTrip', { option });
    } else {
      const destination = { lat: report.lat, lng: report.lng };
      navigation.navigate('Guidance', { destination, title: 'Reported spot' });
    }
  }

  if (isGone) return <Notice tone="neutral" message="This report is no longer on the map." />;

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
        {fix && <DistanceRow from={fix} to={report} />}
      </Rows>
      <Button label="Navigate" icon="navigate-outline" onPress={startGuidance} />
      <FlagButton label="Flag this report" targetType="report" targetId={report.id} />
    </>
  );
}
