import { OCCUPANCY_LABELS } from '@curbloop/domain/map/zones.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { AppText } from '../../components/content/AppText.js';
import { DetailRow } from '../../components/content/DetailRow.js';
import { ListRow } from '../../components/content/ListRow.js';
import { Rows } from '../../components/layout/Rows.js';
import { Sheet } from '../../components/layout/Sheet.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { formatAge, formatCount } from '../../utils/format.js';
import { describeZoneEvidence } from '../../utils/map/labels.js';
import { MAP_LAYERS } from './mapLayers.js';
import { PinAddress } from './PinAddress.js';

/** @param {{ pin?: object, pins?: object[], zone?: object }} props.selection What was tapped on the map. */
export function SelectionSheet({ selection: { pin, pins, zone }, onSelect, onClose }) {
  const nowMs = useServerTime(10 * SECOND_MS);

  if (pin) {
    const { getTitle, Details } = MAP_LAYERS[pin.layer];
    return (
      <Sheet title={getTitle(pin)} onClose={onClose}>
        <PinAddress pin={pin} />
        <Details key={pin.id} pin={pin} onClose={onClose} />
      </Sheet>
    );
  }

  if (zone) {
    return (
      <Sheet title={OCCUPANCY_LABELS[zone.occupancy]} onClose={onClose}>
        <DetailRow
          icon="people-outline"
          label="Based on"
          value={describeZoneEvidence(zone, nowMs)}
        />
        <AppText variant="secondary">
          Newer reports count for more. With no recent reports, an area turns grey.
        </AppText>
      </Sheet>
    );
  }

  return (
    <Sheet title={`${formatCount(pins.length, 'pin')} here`} onClose={onClose}>
      <Rows>
        {pins.map((listedPin) => (
          <ListRow
            key={listedPin.id}
            icon={MAP_LAYERS[listedPin.layer].icon}
            title={MAP_LAYERS[listedPin.layer].getTitle(listedPin)}
            subtitle={listedPin.createdAt && formatAge(listedPin.createdAt, nowMs)}
            onPress={() => onSelect({ pin: listedPin })}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
