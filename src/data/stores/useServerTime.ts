import { useSyncExternalStore } from 'react';

import type { Match } from '@data/api/generated/types.gen';
import { useAppData } from '@data/appData';
import { isOpen } from '@domain/match';
import { getLastScheduleChangeMs } from '@domain/schedule';

/** Evaluates `selectValue` every second and renders again only when its result changes. */
export function useServerTime<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useAppData();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getNowMs()));
}

/** The time at which to select from `matches`. It changes only when the selection can. */
export function useScheduleTime(matches: Match[]): number {
  return useServerTime(nowMs => getLastScheduleChangeMs(matches, nowMs));
}

export function useIsOpen(match: Match): boolean {
  return useServerTime(nowMs => isOpen(match, nowMs));
}
