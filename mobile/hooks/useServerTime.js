import { focusManager } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useHttpClient } from '../context/ApiContext.js';

/** The server's time in epoch milliseconds. The component renders again every `intervalMs`. */
export function useServerTime(intervalMs) {
  const httpClient = useHttpClient();
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(requestRender, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  // Timers do not run while the app is in the background.
  useEffect(() => focusManager.subscribe(requestRender), []);

  return httpClient.getServerTimeMs();
}
