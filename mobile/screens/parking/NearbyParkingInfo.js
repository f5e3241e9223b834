import { PARKING_INFO_CATEGORY_LABELS } from '@curbloop/domain/community/parkingInfo.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/content/AppText.js';
import { ListRow } from '../../components/content/ListRow.js';
import { Button } from '../../components/controls/Button.js';
import { OfflineNotice } from '../../components/feedback/Notice.js';
import { QueryView } from '../../components/feedback/QueryView.js';
import { Rows } from '../../components/layout/Rows.js';
import { Section } from '../../components/layout/Section.js';
import { useNearbyParkingInfoQuery } from '../../hooks/parking/useCarSurroundings.js';
import { formatDistance } from '../../utils/format.js';
import { SelectionSheet } from '../map/SelectionSheet.js';
import { parkingInfoLayer } from '../parkingInfo/parkingInfoLayer.js';

export function NearbyParkingInfo({ position }) {
  const navigation = useNavigation();
  const query = useNearbyParkingInfoQuery(position);
  const [selection, setSelection] = useState(null);

  function renderItems(items) {
    if (items.length === 0) {
      return (
        <AppText variant="secondary">Nobody has added the rules here yet. Check the signs.</AppText>
      );
    }
    return (
      <Rows>
        {items.map((item) => (
          <ListRow
            key={item.id}
            icon={parkingInfoLayer.icon}
            title={`${PARKING_INFO_CATEGORY_LABELS[item.category]} · ${formatDistance(item.distanceMeters)}`}
            subtitle={item.text}
            numberOfLines={3}
            onPress={() => setSelection({ pin: { ...item, layer: 'parkingInfo' } })}
          />
        ))}
      </Rows>
    );
  }

  return (
    <Section title="Parking Info nearby">
      {query.isPaused && !query.data ? (
        <OfflineNotice action="see the rules here" />
      ) : (
        <QueryView query={query}>{renderItems}</QueryView>
      )}
      <Button
        label="Add a sign or rule"
        icon="add-outline"
        variant="secondary"
        onPress={() => navigation.navigate('ParkingInfoEditor', { position })}
      />
      {selection && <SelectionSheet selection={selection} onClose={() => setSelection(null)} />}
    </Section>
  );
}
