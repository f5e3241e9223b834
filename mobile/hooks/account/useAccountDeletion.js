import { useMutation, useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { useSession } from '../../context/SessionContext.js';
import { useToast } from '../../context/ToastContext.js';

export function useDeletionImpactQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    // Payout setup, the one thing that the screen can change, publishes the `hosting` topic.
    queryKey: ['hosting', 'deletionImpact'],
    queryFn: () => httpClient.get('/me/deletion-impact'),
    gcTime: 0,
  });
}

export function useDeleteAccount() {
  const httpClient = useHttpClient();
  const { signOut } = useSession();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => httpClient.delete('/me'),
    async onSuccess() {
      showToast('Your account was deleted.');
      await signOut();
    },
  });
}
