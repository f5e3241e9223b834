import { toEpochMs } from '@curbloop/domain/time.js';
import { useEffect, useEffectEvent } from 'react';
import { useParkedCar } from '../parking/useParkedCar.js';

/** Clears the leaver's saved parking position and its reminder once they have handed the spot over. */
export function useParkedCarCleanup({ role, completedAt }) {
  const { parkedCar, clearParkedCar } = useParkedCar();
  const isObsolete =
    role === 'leaver' && completedAt !== null && parkedCar?.parkedAtMs < toEpochMs(completedAt);
  const handleObsolete = useEffectEvent(() => clearParkedCar());

  useEffect(() => {
    if (isObsolete) handleObsolete();
  }, [isObsolete]);
}
