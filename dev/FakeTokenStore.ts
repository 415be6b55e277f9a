import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '@/services/token-store';

/** Stands in for the keychain, which neither a browser nor Jest has. */
export class FakeTokenStore implements TokenStore {
  constructor(private readonly storageKey = 'dev/token') {}

  getToken(): Promise<string | null> {
    return AsyncStorage.getItem(this.storageKey);
  }

  setToken(token: string): Promise<void> {
    return AsyncStorage.setItem(this.storageKey, token);
  }

  deleteToken(): Promise<void> {
    return AsyncStorage.removeItem(this.storageKey);
  }
}
