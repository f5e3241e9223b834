import { useMutation } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { useToast } from '../../context/ToastContext.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { useFreshFix } from '../location/useFreshFix.js';

/** Uses up one space of the report. The driver moves on at once, so a toast gives the result. */
export function usePostOutcome() {
  const httpClient = useHttpClient();
  const showToast = useToast();
  const getFreshFix = useFreshFix();

  return useMutation({
    async mutationFn(reportId) {
      const { lat, lng, accuracyMeters } = await getFreshFix();
      await httpClient.post(`/reports/${reportId}/outcomes`, { lat, lng, accuracyMeters });
    },
    onSuccess: () => showToast('Thanks! The map is updated.'),
    onError(error) {
      // The pin is off the map already.
      if (error.code === 'not_found') return;
      showToast(`The map wasn't updated. ${getErrorMessage(error)}`, { isError: true });
    },
    meta: { topics: ['map', 'parkingOptions'] },
  });
}
