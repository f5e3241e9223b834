import { useMutation } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { useFreshFix } from '../location/useFreshFix.js';
import { useSpeedCheck } from '../location/useSpeedCheck.js';

/** Posts a report at the current position. The result is null if the speed check stopped it. */
export function usePostReport() {
  const httpClient = useHttpClient();
  const getFreshFix = useFreshFix();
  const checkSpeed = useSpeedCheck();

  return useMutation({
    async mutationFn(formValues) {
      const speedFields = await checkSpeed(await getFreshFix());
      if (!speedFields) return null;
      // The first fix may have aged while the speed check waited for an answer.
      const { lat, lng, accuracyMeters } = await getFreshFix();
      return httpClient.post(
        '/reports',
        { ...formValues, ...speedFields, lat, lng, accuracyMeters },
        formValues,
      );
    },
    meta: { topics: ['map', 'me'] },
  });
}
