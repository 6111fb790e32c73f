import type { Alert } from '@data/api/generated/types.gen';
import type { AlertHandler, PushGateway } from '@domain/services';

type FakePushGateway = PushGateway & {
  registrations: { token: string; installId: string }[];
  isRegistered: boolean;
  emitAlert(alert: Alert): Promise<void>;
};

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<AlertHandler>();
  const gateway: FakePushGateway = {
    registrations: [],
    isRegistered: false,
    register(token, installId) {
      gateway.registrations.push({ token, installId });
      gateway.isRegistered = true;
    },
    unregister() {
      gateway.isRegistered = false;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async emitAlert(alert) {
      if (!gateway.isRegistered) {
        throw new Error(`Cannot emit alert key=${alert.key} to an unregistered device`);
      }
      await Promise.all([...handlers].map(handler => handler(alert)));
    },
  };
  return gateway;
}
