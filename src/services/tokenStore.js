import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'tercet.tokens';
const INSTALL_MARKER_KEY = 'installMarker';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  async getTokens() {
    const [installMarker, text] = await Promise.all([
      AsyncStorage.getItem(INSTALL_MARKER_KEY),
      SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS),
    ]);
    // The iOS keychain outlives an uninstall; the marker does not.
    return installMarker ? JSON.parse(text) : null;
  },

  async setTokens(tokens) {
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS),
};
