import { createBboxAround, formatBbox } from '@curbloop/domain/map/geometry.js';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useHttpClient } from '../../context/ApiContext.js';
import { useErrorToast, useToast } from '../../context/ToastContext.js';

const FOCUS_RADIUS_METERS = 200;
// The server lists the pins of so small an area one by one, and does not cluster them.
const LOOKUP_RADIUS_METERS = 5;

/** Moves the camera to each new `focusPin`, and passes the pin's current content to `onFound`. */
export function useFocusPin(focusPin, camera, onFound) {
  const httpClient = useHttpClient();
  const showToast = useToast();
  const showError = useErrorToast();

  const openPin = useLatestCallback(async ({ layer, id, lat, lng }) => {
    camera.showPosition({ lat, lng }, FOCUS_RADIUS_METERS);
    const bbox = formatBbox(createBboxAround({ lat, lng }, LOOKUP_RADIUS_METERS));
    try {
      const viewport = await httpClient.get('/map', { bbox });
      const pin = viewport[layer].find((candidate) => candidate.id === id);
      if (pin) onFound({ ...pin, layer });
      else showToast('This is no longer on the map.', { isError: true });
    } catch (error) {
      showError(error);
    }
  });

  useEffect(() => {
    if (focusPin) openPin(focusPin);
  }, [focusPin, openPin]);
}
