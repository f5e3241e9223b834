import 'leaflet/dist/leaflet.css';
import { fromLatLng, getRegionBbox, toLatLng } from '@curbloop/mobile/utils/map/regions.js';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { AttributionControl, MapContainer, useMapEvents } from 'react-leaflet';
import { View } from 'react-native';
import { Circle, Marker, Polygon, Polyline } from './previewShapes.js';
import { StreetLayer } from './StreetLayer.js';

const AT_ONCE = { animate: false };

function toBounds(region) {
  const { west, south, east, north } = getRegionBbox(region);
  return [
    [south, west],
    [north, east],
  ];
}

function readRegion(map) {
  const bounds = map.getBounds();
  return {
    ...toLatLng(map.getCenter().wrap()),
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}

function MapController({
  ref,
  layout,
  region,
  onMapReady,
  onPanDrag,
  onLongPress,
  onRegionChangeComplete,
}) {
  const map = useMapEvents({
    dragstart: () => onPanDrag?.(),
    contextmenu: ({ latlng }) => onLongPress?.({ nativeEvent: { coordinate: toLatLng(latlng) } }),
    moveend: () => onRegionChangeComplete?.(readRegion(map), {}),
  });

  useImperativeHandle(ref, () => ({
    animateToRegion: (newRegion) => map.fitBounds(toBounds(newRegion), AT_ONCE),
    animateCamera: ({ center, zoom }) => map.setView(fromLatLng(center), zoom, AT_ONCE),
    setCamera: ({ center, zoom }) => map.setView(fromLatLng(center), zoom, AT_ONCE),
    fitToCoordinates(coordinates, { edgePadding: { top, right, bottom, left } }) {
      map.fitBounds(coordinates.map(fromLatLng), {
        ...AT_ONCE,
        paddingTopLeft: [left, top],
        paddingBottomRight: [right, bottom],
      });
    },
  }));

  const handleReady = useEffectEvent(() => {
    onMapReady?.();
    onRegionChangeComplete?.(readRegion(map), {});
  });
  useEffect(() => handleReady(), []);

  const applyProps = useEffectEvent(() => {
    map.invalidateSize();
    if (region) map.fitBounds(toBounds(region), AT_ONCE);
  });
  useEffect(() => applyProps(), [layout, region?.latitude, region?.longitude]);

  return null;
}

/** The part of react-native-maps that the app uses, on Leaflet. */
export function createPreviewMaps(apiUrl) {
  function MapView({ style, testID, initialRegion, children, ...controllerProps }) {
    const [layout, setLayout] = useState(null);

    // A screen under another one is laid out with no size.
    function handleLayout({ nativeEvent }) {
      if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
    }

    return (
      <View style={style} testID={testID} onLayout={handleLayout}>
        {layout && (
          <MapContainer
            bounds={toBounds(initialRegion ?? controllerProps.region)}
            zoomSnap={0}
            maxZoom={20}
            zoomControl={false}
            keyboard={false}
            trackResize={false}
            attributionControl={false}
          >
            <AttributionControl prefix="© OpenStreetMap contributors" />
            <StreetLayer apiUrl={apiUrl} />
            <MapController {...controllerProps} layout={layout} />
            {children}
          </MapContainer>
        )}
      </View>
    );
  }

  return { MapView, Marker, Polygon, Polyline, Circle };
}
