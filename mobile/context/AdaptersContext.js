import { createContext, useContext } from 'react';

const AdaptersContext = createContext(null);

export const AdaptersProvider = AdaptersContext.Provider;

export function useAdapters() {
  return useContext(AdaptersContext);
}
