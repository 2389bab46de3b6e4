import { secureTokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => values.set(key, value),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});

test('a saved token is loaded', async () => {
  await secureTokenStore.saveToken('token');
  expect(await secureTokenStore.loadToken()).toBe('token');
});

test('a deleted token is not loaded', async () => {
  await secureTokenStore.saveToken('token');
  await secureTokenStore.deleteToken();
  expect(await secureTokenStore.loadToken()).toBeNull();
});
