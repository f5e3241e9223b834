import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../../api/queryClient.js';
import { useHttpClient } from '../../context/ApiContext.js';

const USER_QUERY_KEY = ['me', 'user'];

export function useCurrentUserQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: USER_QUERY_KEY,
    queryFn: () => httpClient.get('/me'),
  });
}

/** The result of `GET /me`. Signed-in screens mount only once it is loaded. */
export function useCurrentUser() {
  return useCurrentUserQuery().data;
}

/** `onSaved` runs even if the change unmounts the caller. */
export function useUpdateUser({ onSaved } = {}) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => httpClient.patch('/me', changes),
    onSuccess(user) {
      queryClient.setQueryData(USER_QUERY_KEY, user);
      onSaved?.();
    },
    meta: { topics: ['me'] },
  });
}
