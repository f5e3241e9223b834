import { fromLatLng } from '@curbloop/mobile/utils/map/regions.js';
import leaflet from 'leaflet';
import { useState } from 'react';
import { createPortal } from 'react-dom';
import * as ReactLeaflet from 'react-leaflet';
import { Image } from 'react-native';

export function Marker({
  coordinate,
  anchor = { x: 0.5, y: 1 },
  image,
  zIndex = 0,
  accessibilityLabel,
  accessibilityRole,
  onPress,
  children,
}) {
  const [html] = useState(() => document.createElement('div'));
  const [icon] = useState(() =>
    leaflet.divIcon({ html, className: 'preview-marker', iconSize: [0, 0] }),
  );
  const content = (
    <div
      role={accessibilityRole === 'button' ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={{ transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)` }}
    >
      {image ? <Image source={image} /> : children}
    </div>
  );
  return (
    <ReactLeaflet.Marker
      position={fromLatLng(coordinate)}
      icon={icon}
      keyboard={false}
      zIndexOffset={zIndex * 1000}
      eventHandlers={{ click: () => onPress?.() }}
    >
      {createPortal(content, html)}
    </ReactLeaflet.Marker>
  );
}

function toPathProps({ fillColor, strokeColor, strokeWidth, lineDashPattern }) {
  return {
    interactive: false,
    pathOptions: {
      fillColor,
      fillOpacity: 1,
      color: strokeColor,
      weight: strokeWidth,
      dashArray: lineDashPattern,
    },
  };
}

export function Polygon({ coordinates, ...styleProps }) {
  return (
    <ReactLeaflet.Polygon positions={coordinates.map(fromLatLng)} {...toPathProps(styleProps)} />
  );
}

export function Polyline({ coordinates, ...styleProps }) {
  return (
    <ReactLeaflet.Polyline positions={coordinates.map(fromLatLng)} {...toPathProps(styleProps)} />
  );
}

export function Circle({ center, radius, ...styleProps }) {
  return (
    <ReactLeaflet.Circle center={fromLatLng(center)} radius={radius} {...toPathProps(styleProps)} />
  );
}
