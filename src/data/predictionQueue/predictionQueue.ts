import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { createTaskSequence } from '@data/createTaskSequence';
import { loadPersistedStore, type PersistedStore } from '@data/stores/loadPersistedStore';
import type { ServerClock } from '@data/stores/serverClock';
import { computeRetryDelayMs } from '@domain/backoff';
import type { PredictedScore } from '@domain/prediction';
import type { KeyValueStorage, Unsubscribe } from '@domain/services';

import { type QueuedEdit, type SendDependencies, sendEdits } from './sendEdits';

type QueueState = {
  /** In the order they were made, with at most one per user and match. */
  edits: QueuedEdit[];
  /** Rejected edits whose notice the user has not dismissed. */
  discardedEdits: QueuedEdit[];
  /** The user who is signed in, or was most recently. */
  lastUserId: string | null;
};

/** Every prediction passes through this queue. An edit leaves it only on the server's answer. */
export type PredictionQueue = {
  store: PersistedStore<QueueState>;
  failureStore: StoreApi<{ failureCount: number }>;
  /** Resolves once the edit is persisted. It is sent `delayMs` after its match's last change. */
  enqueueEdit(matchId: string, score: PredictedScore, delayMs: number): Promise<void>;
  /** Skips the autosave delays and the backoff. */
  sendAllEdits(): void;
  dismissDiscardedEdit(edit: QueuedEdit): void;
  removeUserEdits(userId: string | null): Promise<void>;
  /** Sends the queue now and whenever the connection, the app state or the user changes. */
  startSending(): Unsubscribe;
};

export async function loadPredictionQueue(
  storage: KeyValueStorage,
  clock: ServerClock,
  dependencies: SendDependencies,
): Promise<PredictionQueue> {
  const { session } = dependencies;
  const store = await loadPersistedStore<QueueState>(storage, 'predictionQueue', {
    edits: [],
    discardedEdits: [],
    lastUserId: null,
  });
  const failureStore = createStore(() => ({ failureCount: 0 }));
  const runInSequence = createTaskSequence();
  const delayTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastEditMs = 0;

  async function sendDueEdits(): Promise<void> {
    clearTimeout(retryTimer);
    const dueEdits = store
      .getState()
      .edits.filter(edit => edit.userId === session.getUserId() && !delayTimers.has(edit.matchId));
    if (dueEdits.length === 0 || !onlineManager.isOnline()) {
      return;
    }
    try {
      const lateEdits = await sendEdits(dependencies, dueEdits);
      await store.setState(({ edits, discardedEdits }) => ({
        edits: edits.filter(edit => !dueEdits.includes(edit)),
        discardedEdits: [...discardedEdits, ...lateEdits.filter(edit => edits.includes(edit))],
      }));
      failureStore.setState({ failureCount: 0 });
    } catch {
      // The edits stay queued, and read "Waiting to send" while failureCount is above zero.
      const { failureCount } = failureStore.getState();
      retryTimer = setTimeout(() => runInSequence(sendDueEdits), computeRetryDelayMs(failureCount));
      failureStore.setState({ failureCount: failureCount + 1 });
    }
  }

  function clearTimers(): void {
    clearTimeout(retryTimer);
    delayTimers.forEach(timer => clearTimeout(timer));
    delayTimers.clear();
  }

  function sendAllEdits(): void {
    clearTimers();
    void runInSequence(sendDueEdits);
  }

  function handleSessionChange(): void {
    store.setState(({ lastUserId }) => ({ lastUserId: session.getUserId() ?? lastUserId }));
    sendAllEdits();
  }

  function scheduleSend(matchId: string, delayMs: number): void {
    clearTimeout(delayTimers.get(matchId));
    const timer = setTimeout(() => {
      delayTimers.delete(matchId);
      void runInSequence(sendDueEdits);
    }, delayMs);
    delayTimers.set(matchId, timer);
  }

  return {
    store,
    failureStore,
    sendAllEdits,
    async enqueueEdit(matchId, { homeGoals, awayGoals }, delayMs) {
      const userId = session.getUserId();
      if (userId === null) {
        throw new Error(`Cannot enqueue an edit for matchId=${matchId} while signed out`);
      }
      // A correction of the clock must not date an edit before the previous one.
      lastEditMs = Math.max(clock.getNowMs(), lastEditMs + 1);
      const editedAt = new Date(lastEditMs).toISOString();
      const otherEdits = store
        .getState()
        .edits.filter(edit => edit.userId !== userId || edit.matchId !== matchId);
      await store.setState({
        edits: [...otherEdits, { userId, matchId, homeGoals, awayGoals, editedAt }],
      });
      scheduleSend(matchId, focusManager.isFocused() ? delayMs : 0);
    },
    dismissDiscardedEdit(dismissedEdit) {
      store.setState(({ discardedEdits }) => ({
        discardedEdits: discardedEdits.filter(edit => edit !== dismissedEdit),
      }));
    },
    async removeUserEdits(userId) {
      await store.setState(({ edits, discardedEdits }) => ({
        edits: edits.filter(edit => edit.userId !== userId),
        discardedEdits: discardedEdits.filter(edit => edit.userId !== userId),
      }));
    },
    startSending() {
      const subscriptions = [
        onlineManager.subscribe(sendAllEdits),
        focusManager.subscribe(sendAllEdits),
        session.store.subscribe(handleSessionChange),
      ];
      handleSessionChange();
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        clearTimers();
      };
    },
  };
}
