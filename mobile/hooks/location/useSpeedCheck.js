import { requiresPassengerConfirmation } from '@curbloop/domain/speedCheck.js';
import { useDialog } from '../../context/DialogContext.js';
import { SAFETY_NOTICE } from '../../utils/safetyNotice.js';

/**
 * @returns {(fix: object | null) => Promise<object | null>} Gives a request's speed fields, or null
 *   if the phone is moving and its user does not confirm that they are a passenger.
 */
export function useSpeedCheck() {
  const showDialog = useDialog();

  return async function checkSpeed(fix) {
    const speedMetersPerSecond = fix?.speedMetersPerSecond;
    if (!requiresPassengerConfirmation(speedMetersPerSecond)) return { speedMetersPerSecond };
    const passengerConfirmed = await showDialog({
      ...SAFETY_NOTICE,
      confirmLabel: "I'm not the driver",
      cancelLabel: 'Not now',
    });
    return passengerConfirmed ? { speedMetersPerSecond, passengerConfirmed } : null;
  };
}
