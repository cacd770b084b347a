import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStore } from './tokenStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('returns the stored tokens', async () => {
  await tokenStore.setTokens(TOKENS);

  expect(await tokenStore.getTokens()).toEqual(TOKENS);
});

test('ignores tokens that the keychain kept from an earlier installation', async () => {
  await tokenStore.setTokens(TOKENS);

  await AsyncStorage.clear();

  expect(await tokenStore.getTokens()).toBeNull();
});
