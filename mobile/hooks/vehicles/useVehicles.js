import { vehicleFormSchema } from '@curbloop/domain/offers/vehicles.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { useSchemaForm } from '../useSchemaForm.js';

/** The user's vehicles, the default first. */
export function useVehiclesQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['vehicles', 'list'],
    queryFn: async () => (await httpClient.get('/vehicles')).items,
  });
}

/** Edits the vehicle `vehicleId`, or adds one without it. */
export function useSaveVehicle(vehicleId) {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: (fields) =>
      vehicleId
        ? httpClient.patch(`/vehicles/${vehicleId}`, fields)
        : httpClient.post('/vehicles', fields),
    meta: { topics: ['vehicles'] },
  });
}

export function useDeleteVehicle(vehicleId) {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: () => httpClient.delete(`/vehicles/${vehicleId}`),
    meta: { topics: ['vehicles'] },
  });
}

export function useVehicleForm({ make = '', model = '', colour = '', plateLast3 } = {}) {
  return useSchemaForm(vehicleFormSchema, { make, model, colour, plateLast3: plateLast3 ?? '' });
}
