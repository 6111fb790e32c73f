import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import * as api from '@data/api/generated/sdk.gen';
import type {
  CodeRequestInput,
  CodeSignInInput,
  CodeSignInResult,
  PasswordSignInInput,
  Tokens,
} from '@data/api/generated/types.gen';
import { type AppData, useAppData } from '@data/appData';

export type Mutation<Input = void, Result = unknown> = UseMutationResult<Result, Error, Input>;

/** Null while signed out. */
export function useUserId(): string | null {
  return useStore(useAppData().session.store, state => state.tokens?.userId ?? null);
}

export function useRequestCode(): Mutation<CodeRequestInput> {
  const { client } = useAppData();
  return useMutation({ mutationFn: body => api.requestCode({ client, body }) });
}

export function useCodeSignIn(): Mutation<CodeSignInInput, CodeSignInResult> {
  const appData = useAppData();
  return useMutation({
    mutationFn: body => api.signInWithCode({ client: appData.client, body }),
    onSuccess: ({ isNewAccount, ...tokens }) => startSession(appData, tokens, isNewAccount),
  });
}

export function usePasswordSignIn(): Mutation<PasswordSignInInput, Tokens> {
  const appData = useAppData();
  return useMutation({
    mutationFn: body => api.signInWithPassword({ client: appData.client, body }),
    onSuccess: tokens => startSession(appData, tokens, false),
  });
}

/** Also signs out offline. The server's sign-in then expires unused, as its tokens are deleted. */
export function useSignOut(): Mutation {
  const appData = useAppData();
  return useMutation({
    mutationFn: () => api.signOut({ client: appData.client }),
    onSettled: () => endSession(appData),
  });
}

export function useDeleteAccount(onDeleted: () => void): Mutation {
  const appData = useAppData();
  return useMutation({
    mutationFn: () => api.deleteAccount({ client: appData.client }),
    onSuccess: () => {
      onDeleted();
      return endSession(appData);
    },
  });
}

/** A new account adopts the device's preferences. An existing account's preferences win. */
async function startSession(
  { session, settingsStore }: AppData,
  tokens: Tokens,
  isNewAccount: boolean,
): Promise<void> {
  if (session.getUserId() !== tokens.userId) {
    await settingsStore.setState(({ preferences }) => ({
      unsentChanges: isNewAccount ? preferences : null,
    }));
  }
  await session.setTokens(tokens);
}

async function endSession({ session, predictionQueue }: AppData): Promise<void> {
  const userId = session.getUserId();
  await session.setTokens(null);
  await predictionQueue.removeUserEdits(userId);
}
