import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'tokens';
const INSTALL_MARKER_KEY = 'installMarker';

export const secureTokenStore = {
  /** @returns {Promise<{ accessToken: string, refreshToken: string } | null>} */
  async loadTokens() {
    // The iOS keychain outlives an uninstall and AsyncStorage does not, so tokens without the
    // marker belong to an earlier install.
    if (!(await AsyncStorage.getItem(INSTALL_MARKER_KEY)))
      await SecureStore.deleteItemAsync(TOKENS_KEY);
    return JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY));
  },
  async saveTokens(tokens) {
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens));
  },
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
