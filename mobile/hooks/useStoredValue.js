import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * JSON state that stays on this phone, survives a restart and is erased at sign-out.
 *
 * @returns {[unknown, (value: unknown) => Promise<void>]} The value is undefined while it loads,
 *   and null if none is stored.
 */
export function useStoredValue(key) {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: ['storage', key],
    queryFn: async () => JSON.parse(await AsyncStorage.getItem(key)),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });

  const storeValue = useCallback(
    (value) => {
      queryClient.setQueryData(['storage', key], value);
      return AsyncStorage.setItem(key, JSON.stringify(value));
    },
    [queryClient, key],
  );

  return [data, storeValue];
}
