import { AppState } from 'react-native';

import { computeRetryDelayMs } from '@domain/backoff';
import type { AlertHandler, PushGateway, Unsubscribe } from '@domain/services';
import { SECOND_MS } from '@domain/time';

// A socket that the server accepts and then closes must not reset the backoff.
const STABLE_CONNECTION_MS = 30 * SECOND_MS;

/** Receives alerts over a WebSocket to Fanfare's own server. */
export function createSocketPushGateway(apiUrl: string): PushGateway {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/alerts/stream`;
  const handlers = new Set<AlertHandler>();
  let stream: { credentials: string; close: Unsubscribe } | undefined;

  const handleAlert: AlertHandler = async alert => {
    await Promise.all([...handlers].map(handler => handler(alert)));
  };

  return {
    register(token, installId) {
      const credentials = JSON.stringify({ installId, token });
      if (stream?.credentials !== credentials) {
        stream?.close();
        stream = { credentials, close: openStream(url, credentials, handleAlert) };
      }
    },
    unregister() {
      stream?.close();
      stream = undefined;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

/** Keeps one socket open until the returned function is called. */
function openStream(url: string, credentials: string, handleAlert: AlertHandler): Unsubscribe {
  let currentSocket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    if (currentSocket) {
      currentSocket.onclose = null;
      currentSocket.close();
    }
  }

  function replaceSocket(): void {
    closeSocket();
    const startMs = Date.now();
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(credentials);
    socket.onmessage = async ({ data }) => {
      const alert: Parameters<AlertHandler>[0] = JSON.parse(data);
      await handleAlert(alert);
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(JSON.stringify({ acknowledgedKey: alert.key }));
      }
    };
    socket.onclose = () => {
      if (Date.now() - startMs >= STABLE_CONNECTION_MS) {
        failureCount = 0;
      }
      reconnectTimer = setTimeout(replaceSocket, computeRetryDelayMs(failureCount));
      failureCount += 1;
    };
    currentSocket = socket;
  }

  // A socket can die without an event while the app is suspended.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      replaceSocket();
    }
  });
  replaceSocket();

  return () => {
    appStateSubscription.remove();
    closeSocket();
  };
}
