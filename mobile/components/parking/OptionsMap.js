import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { LabelMarker } from '../map/LabelMarker.js';
import { MapThumbnail } from '../map/MapThumbnail.js';
import { PinMarker } from '../map/PinMarker.js';

const FRAMED_OPTION_COUNT = 4;
const MARGIN_METERS = 120;

/** Where the options are, by rank. The frame fits the best few, so that their markers stay apart. */
export function OptionsMap({ destination, options }) {
  const distancesMeters = options
    .slice(0, FRAMED_OPTION_COUNT)
    .map((option) => calculateDistanceMeters(destination, option));

  return (
    <MapThumbnail center={destination} radiusMeters={Math.max(...distancesMeters) + MARGIN_METERS}>
      <PinMarker
        kind="destination"
        lat={destination.lat}
        lng={destination.lng}
        label="Destination"
      />
      {options.map(({ id, lat, lng }, index) => (
        <LabelMarker
          key={id}
          variant="rank"
          lat={lat}
          lng={lng}
          text={String(index + 1)}
          label={`Option ${index + 1}`}
        />
      ))}
    </MapThumbnail>
  );
}
