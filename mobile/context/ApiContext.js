import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useEffect, useState } from 'react';
import { watchConnectivity } from '../api/connectivity.js';
import { createEventSocket } from '../api/eventSocket.js';
import { createHttpClient } from '../api/httpClient.js';
import { createPersistOptions, createQueryClient } from '../api/queryClient.js';
import { useAdapters } from './AdaptersContext.js';

const ApiContext = createContext(null);

export function ApiProvider({ apiUrl, children }) {
  const { tokenStore } = useAdapters();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const [clients] = useState(() => {
    const httpClient = createHttpClient({ apiUrl, tokenStore });
    return { httpClient, socket: createEventSocket(httpClient) };
  });

  useEffect(() => watchConnectivity(apiUrl), [apiUrl]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      <ApiContext value={clients}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}

export function useHttpClient() {
  return useContext(ApiContext).httpClient;
}

export function useEventSocket() {
  return useContext(ApiContext).socket;
}
