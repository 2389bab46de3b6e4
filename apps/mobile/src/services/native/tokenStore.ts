import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '..';

const TOKEN_KEY = 'sessionToken';

export const secureTokenStore: TokenStore = {
  loadToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
