import { createStore, type StoreApi } from 'zustand';

import type { Tokens } from '@data/api/generated/types.gen';
import type { SecureStore } from '@domain/services';

export type SessionStore = {
  store: StoreApi<{ tokens: Tokens | null }>;
  getTokens(): Tokens | null;
  getUserId(): string | null;
  setTokens(tokens: Tokens | null): Promise<void>;
};

export async function loadSessionStore(secureStore: SecureStore): Promise<SessionStore> {
  const secret = await secureStore.readSecret().catch((error: unknown) => {
    console.warn('The stored tokens are unreadable; starting signed out', error);
    return null;
  });
  const store = createStore(() => ({ tokens: secret ? (JSON.parse(secret) as Tokens) : null }));

  return {
    store,
    getTokens: () => store.getState().tokens,
    getUserId: () => store.getState().tokens?.userId ?? null,
    async setTokens(tokens) {
      store.setState({ tokens });
      await (tokens ? secureStore.writeSecret(JSON.stringify(tokens)) : secureStore.deleteSecret());
    },
  };
}
