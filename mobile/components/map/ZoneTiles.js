import { countCells, decodeCellBbox, listCells } from '@curbloop/domain/map/cells.js';
import { OCCUPANCY_LABELS } from '@curbloop/domain/map/zones.js';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';
import { colors, withAlpha } from '../../theme.js';
import { calculateZoom } from '../../utils/map/markerGroups.js';
import { findZoneLabelPosition } from '../../utils/map/zoneLabels.js';
import { LabelMarker } from './LabelMarker.js';

const MAX_GRID_TILES = 96;
const MAX_LABELLED_TILES = 32;

const ZoneTile = memo(function ZoneTile({ id, occupancy }) {
  const { Polygon } = useAdapters().maps;
  const { west, south, east, north } = decodeCellBbox(id);
  const isKnown = occupancy !== 'unknown';
  return (
    <Polygon
      testID={`zone-${id}`}
      coordinates={[
        { latitude: south, longitude: west },
        { latitude: south, longitude: east },
        { latitude: north, longitude: east },
        { latitude: north, longitude: west },
      ]}
      fillColor={withAlpha(colors[occupancy], isKnown ? 0.18 : 0.07)}
      strokeColor={withAlpha(colors[occupancy], isKnown ? 0.5 : 0.15)}
      strokeWidth={1}
    />
  );
});

/** A tile for each zone in `bbox`. Grey tiles and labels are left out when they would be too small. */
export function ZoneTiles({ bbox, center, zones, pins, onPress }) {
  const zoom = calculateZoom(bbox, useWindowDimensions().width);
  const occupancies = new Map(zones.map((zone) => [zone.id, zone.occupancy]));
  const cellCount = countCells(bbox);
  const cellIds = cellCount <= MAX_GRID_TILES ? listCells(bbox) : [...occupancies.keys()];
  const labelledIds =
    cellCount <= MAX_LABELLED_TILES ? cellIds.filter((id) => occupancies.has(id)) : [];

  return (
    <>
      {cellIds.map((id) => (
        <ZoneTile key={id} id={id} occupancy={occupancies.get(id) ?? 'unknown'} />
      ))}
      {labelledIds.map((id) => (
        <LabelMarker
          key={id}
          id={id}
          variant="zone"
          {...findZoneLabelPosition(id, { pins, center, zoom })}
          text={OCCUPANCY_LABELS[occupancies.get(id)]}
          label={`Zone: ${OCCUPANCY_LABELS[occupancies.get(id)]}`}
          onPress={onPress}
        />
      ))}
    </>
  );
}
