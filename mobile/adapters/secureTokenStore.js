import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'tokens';
// The keychain's entry counts only while this marker exists. The iOS keychain outlives an
// uninstall and AsyncStorage does not, and a failed keychain write leaves obsolete tokens behind.
const MARKER_KEY = 'hasTokens';
// A token refresh can finish after the screen has locked, when the default refuses a write.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore = {
  /**
   * @returns {Promise<{ accessToken: string, refreshToken: string } | null>}
   * @throws If the keychain is locked or fails.
   */
  async loadTokens() {
    if (!(await AsyncStorage.getItem(MARKER_KEY))) return null;
    return JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY));
  },

  /** If the keychain fails, nothing is stored and the session lasts until the app closes. */
  async saveTokens(tokens) {
    try {
      await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS);
      await AsyncStorage.setItem(MARKER_KEY, 'true');
    } catch {
      await AsyncStorage.removeItem(MARKER_KEY);
    }
  },

  async clearTokens() {
    await Promise.allSettled([
      AsyncStorage.removeItem(MARKER_KEY),
      SecureStore.deleteItemAsync(TOKENS_KEY),
    ]);
  },
};
