import type { Notifier } from '@domain/services';

type PressChannel = Pick<Notifier, 'onPress'> & { reportPress(matchId: string): void };

/** Keeps the press that launched the app until the navigator is ready for it. */
export function createPressChannel(): PressChannel {
  let pressHandler: ((matchId: string) => void) | undefined;
  let unhandledMatchId: string | undefined;

  return {
    reportPress(matchId) {
      unhandledMatchId = pressHandler ? undefined : matchId;
      pressHandler?.(matchId);
    },
    onPress(handler) {
      pressHandler = handler;
      if (unhandledMatchId) {
        handler(unhandledMatchId);
        unhandledMatchId = undefined;
      }
      return () => (pressHandler = undefined);
    },
  };
}
