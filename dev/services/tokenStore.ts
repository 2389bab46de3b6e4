import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '@/services';

const TOKEN_KEY = 'dev/token';

export const standInTokenStore: TokenStore = {
  loadToken: () => AsyncStorage.getItem(TOKEN_KEY),
  saveToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
