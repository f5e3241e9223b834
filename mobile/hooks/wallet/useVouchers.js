import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../../api/queryClient.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { usePagedQuery } from '../usePagedQuery.js';

export function usePartnersQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['vouchers', 'partners'],
    queryFn: async () => (await httpClient.get('/partners')).items,
    subscribed: useIsFocused(),
  });
}

/** Persisted, because a code is needed inside a garage, where there is often no signal. */
export function useVouchersQuery() {
  return usePagedQuery({ ...PERSISTED_QUERY, queryKey: ['vouchers', 'own'], path: '/vouchers' });
}

export function useRedeemVoucher() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: (partner) =>
      httpClient.post('/vouchers', {
        partnerId: partner.id,
        expectedPointsCost: partner.pointsCost,
      }),
    meta: { topics: ['vouchers', 'me'] },
  });
}
