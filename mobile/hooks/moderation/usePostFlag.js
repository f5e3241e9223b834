import { useMutation } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';

export function usePostFlag() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: (flag) => httpClient.post('/flags', flag),
    meta: { topics: ['map'] },
  });
}
