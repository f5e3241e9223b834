import leaflet from 'leaflet';
import { useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker, Popup } from 'react-leaflet';
import './MapPin.css';

const PIN_SIZE_PIXELS = 32;

function createEmptyIcon() {
  return leaflet.divIcon({
    html: document.createElement('div'),
    className: '',
    iconSize: [PIN_SIZE_PIXELS, PIN_SIZE_PIXELS],
    popupAnchor: [0, -PIN_SIZE_PIXELS / 2],
  });
}

/**
 * A round marker that shows `symbol`, and opens a popup with `title` and `children`.
 *
 * @param {'primary' | 'blue' | 'green' | 'yellow' | 'red' | 'grey'} [props.color]
 */
export function MapPin({ position, color = 'primary', symbol, title, isRaised, children }) {
  const [icon] = useState(createEmptyIcon);
  return (
    <Marker position={position} icon={icon} title={title} zIndexOffset={isRaised ? 1000 : 0}>
      {createPortal(<PinSymbol color={color}>{symbol}</PinSymbol>, icon.options.html)}
      <Popup>
        <strong>{title}</strong>
        {children}
      </Popup>
    </Marker>
  );
}

export function PinSymbol({ color, children }) {
  return (
    <span aria-hidden className={`map-pin map-pin-${color}`}>
      {children}
    </span>
  );
}
