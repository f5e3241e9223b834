import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useEffect, useRef } from 'react';
import { usePosition } from '../../context/PositionContext.js';
import { useIsOnline } from '../useIsOnline.js';
import { useFocusedScreenName } from './useFocusedScreenName.js';
import { useNotificationSettingsQuery, useSavePosition } from './useNotificationSettings.js';

const MIN_SAVED_MOVE_METERS = 100;
const MIN_SAVE_INTERVAL_MS = 20 * SECOND_MS;

function isOutdated(savedPosition, fix) {
  if (!savedPosition) return true;
  if (savedPosition.isPinned) return false;
  return calculateDistanceMeters(savedPosition, fix) >= MIN_SAVED_MOVE_METERS;
}

/** Moves the saved position with the user while the Map is open, unless it is pinned. */
export function useSavedPositionTracking() {
  const { fix } = usePosition();
  const { data: settings } = useNotificationSettingsQuery();
  const { mutate: savePosition } = useSavePosition();
  const isMapOpen = useFocusedScreenName() === 'Map';
  const isOnline = useIsOnline();
  const nextSaveMsRef = useRef(0);

  useEffect(() => {
    if (!isMapOpen || !isOnline || !fix || !settings) return;
    if (fix.timestampMs < nextSaveMsRef.current || !isOutdated(settings.savedPosition, fix)) return;
    nextSaveMsRef.current = fix.timestampMs + MIN_SAVE_INTERVAL_MS;
    savePosition(fix);
  }, [isMapOpen, isOnline, fix, settings, savePosition]);
}
