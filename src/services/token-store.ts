import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export function createSecureTokenStore(): TokenStore {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  };
}
