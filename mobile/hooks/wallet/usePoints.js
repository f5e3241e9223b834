import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { usePagedQuery } from '../usePagedQuery.js';

export function useLedgerQuery() {
  return usePagedQuery({
    queryKey: ['me', 'ledger'],
    path: '/points/ledger',
    subscribed: useIsFocused(),
  });
}

export function useDailyQuotasQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['me', 'dailyQuotas'],
    queryFn: () => httpClient.get('/me/daily-quotas'),
    subscribed: useIsFocused(),
  });
}
