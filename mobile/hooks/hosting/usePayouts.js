import { useMutation, useQuery } from '@tanstack/react-query';
import { openHostedPage } from '../../api/hostedPage.js';
import { useHttpClient } from '../../context/ApiContext.js';

export function useEarningsQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['hosting', 'earnings'],
    queryFn: () => httpClient.get('/host/earnings'),
  });
}

/** `missing`, `incomplete` or `ready`, or undefined until it has loaded. */
export function usePayoutStatus() {
  const httpClient = useHttpClient();
  const { data } = useQuery({
    queryKey: ['hosting', 'payoutAccount'],
    queryFn: () => httpClient.get('/host/payout-account'),
  });
  return data?.status;
}

export function usePayoutOnboarding() {
  const httpClient = useHttpClient();
  return useMutation({
    async mutationFn() {
      const { onboardingUrl } = await httpClient.post('/host/payout-account/onboarding');
      await openHostedPage(onboardingUrl);
    },
    meta: { topics: ['hosting'] },
  });
}
