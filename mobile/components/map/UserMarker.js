import { memo } from 'react';
import { useAdapters } from '../../context/AdaptersContext.js';

export const UserMarker = memo(function UserMarker({ lat, lng }) {
  const { Marker } = useAdapters().maps;
  return (
    <Marker
      accessibilityRole="image"
      accessibilityLabel="Your location"
      coordinate={{ latitude: lat, longitude: lng }}
      image={require('../../assets/pins/user.png')}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={false}
      zIndex={1}
    />
  );
});
