import { useStoredValue } from '../useStoredValue.js';

const MAX_RECENT_SEARCHES = 8;

/** The search results that the user chose, newest first. They stay on this phone. */
export function useRecentSearches() {
  const [storedResults, storeResults] = useStoredValue('recentSearches');
  const recentSearches = storedResults ?? [];

  function addRecentSearch({ label, lat, lng }) {
    const otherResults = recentSearches.filter((result) => result.label !== label);
    storeResults([{ label, lat, lng }, ...otherResults].slice(0, MAX_RECENT_SEARCHES));
  }

  return { recentSearches, addRecentSearch, clearRecentSearches: () => storeResults([]) };
}
