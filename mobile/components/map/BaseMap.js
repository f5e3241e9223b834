import { StyleSheet } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';

/** The platform's map, filling its parent. Takes the props and ref of react-native-maps' `MapView`. */
export function BaseMap(mapProps) {
  const { MapView } = useAdapters().maps;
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
      {...mapProps}
    />
  );
}
