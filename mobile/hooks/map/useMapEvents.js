import { formatBbox } from '@curbloop/domain/map/geometry.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useEventSocket } from '../../context/ApiContext.js';

/** Refetches `map` queries when a pin in `bbox` changes. The socket follows the focused screen. */
export function useMapEvents(bbox) {
  const socket = useEventSocket();
  const bboxText = formatBbox(bbox);

  useFocusEffect(
    useCallback(() => {
      function watchViewport() {
        socket.emit('watchViewport', bboxText);
      }
      if (socket.connected) watchViewport();
      socket.on('connect', watchViewport);
      return () => {
        socket.off('connect', watchViewport);
      };
    }, [socket, bboxText]),
  );
}
