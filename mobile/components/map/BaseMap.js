import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';

/** The platform's map, filling its parent. Takes the props and ref of react-native-maps' `MapView`. */
export function BaseMap({ mapPadding, onMapReady, ...mapProps }) {
  const { MapView } = useAdapters().maps;
  const [isReady, setIsReady] = useState(false);

  function handleMapReady() {
    setIsReady(true);
    onMapReady?.();
  }

  return (
    <MapView
      testID="map"
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="light"
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      // On Android, padding that arrives after layout but before the map is ready crashes the app.
      mapPadding={isReady ? mapPadding : undefined}
      onMapReady={handleMapReady}
      {...mapProps}
    />
  );
}
