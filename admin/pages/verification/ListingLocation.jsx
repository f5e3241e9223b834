import { DUPLICATE_RADIUS_METERS } from '@curbloop/domain/rentals/listings.js';
import { IoCopyOutline, IoHomeOutline, IoLocationOutline } from 'react-icons/io5';
import { Polyline } from 'react-leaflet';
import { EntryList } from '../../components/content/EntryList.jsx';
import { Tag } from '../../components/content/Tag.jsx';
import { Notice } from '../../components/feedback/Notice.jsx';
import { Card } from '../../components/layout/Card.jsx';
import { MapPin, PinSymbol } from '../../components/map/MapPin.jsx';
import { StreetMap } from '../../components/map/StreetMap.jsx';
import { formatCount, formatMeters } from '../../utils/format.js';
import { LISTING_STATUS_TAGS } from '../../utils/labels.js';

const MAX_EXPECTED_PIN_OFFSET_METERS = 50;
const FIT_OPTIONS = { maxZoom: 17, padding: [48, 48] };

const PINS = {
  host: { title: "Host's pin", color: 'primary', symbol: <IoHomeOutline /> },
  address: { title: 'Mapped address', color: 'blue', symbol: <IoLocationOutline /> },
  nearby: { title: 'Other listing', color: 'yellow', symbol: <IoCopyOutline /> },
};

function AddressCheck({ geocodedAddress }) {
  if (!geocodedAddress) {
    return <Notice tone="warning">The map data has no such address near the pin.</Notice>;
  }
  const { label, distanceMeters, isHouseNumberMissing } = geocodedAddress;
  if (isHouseNumberMissing) {
    return (
      <Notice tone="warning">
        The map data has {label}, but no matching house number. The pin is{' '}
        {formatMeters(distanceMeters)} from the point that stands for that street.
      </Notice>
    );
  }
  return (
    <Notice tone={distanceMeters <= MAX_EXPECTED_PIN_OFFSET_METERS ? 'success' : 'warning'}>
      The pin is {formatMeters(distanceMeters)} from {label}.
    </Notice>
  );
}

function DuplicateCheck({ nearbyListings }) {
  const radius = formatMeters(DUPLICATE_RADIUS_METERS);
  if (nearbyListings.length === 0) {
    return <Notice tone="success">No other listing within {radius}.</Notice>;
  }
  return (
    <>
      <Notice tone="warning">
        Possible duplicate: {formatCount(nearbyListings.length, 'other listing')} within {radius}.
      </Notice>
      <EntryList items={nearbyListings}>
        {({ title, status, address, distanceMeters, isSameHost }) => (
          <>
            <p className="row">
              <strong>{title}</strong>
              <Tag {...LISTING_STATUS_TAGS[status]} />
            </p>
            <p className="secondary-text">
              {address} · {formatMeters(distanceMeters)} away ·{' '}
              {isSameHost ? 'Same host' : 'Another host'}
            </p>
          </>
        )}
      </EntryList>
    </>
  );
}

export function ListingLocation({ listing }) {
  const { geocodedAddress, nearbyListings } = listing;
  const points = [listing, geocodedAddress].filter(Boolean).map(({ lat, lng }) => [lat, lng]);
  const legend = Object.values(PINS).map(({ title, color, symbol }) => (
    <span key={title} className="row secondary-text">
      <PinSymbol color={color}>{symbol}</PinSymbol>
      {title}
    </span>
  ));

  return (
    <Card title="Location" actions={legend}>
      <StreetMap bounds={points} boundsOptions={FIT_OPTIONS}>
        <Polyline positions={points} dashArray="2 8" interactive={false} />
        {nearbyListings.map((other) => (
          <MapPin key={other.id} {...PINS.nearby} position={other}>
            <p>{other.title}</p>
          </MapPin>
        ))}
        {geocodedAddress && <MapPin {...PINS.address} position={geocodedAddress} />}
        <MapPin {...PINS.host} position={listing} isRaised />
      </StreetMap>
      <AddressCheck geocodedAddress={geocodedAddress} />
      <DuplicateCheck nearbyListings={nearbyListings} />
    </Card>
  );
}
