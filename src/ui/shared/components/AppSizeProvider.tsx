import {
  useSyncExternalStore,
  useMemo,
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useState,
} from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Device } from '@domain/services';

import { Column } from './Flex';

type AppSize = { width: number; height: number; fontScale: number };

const AppSizeContext = createContext<AppSize>({ width: 0, height: 0, fontScale: 1 });

/** Provides the text size, and the size of the root view, which can be smaller than the window. */
export function AppSizeProvider({
  device,
  children,
}: PropsWithChildren<{ device: Device }>): ReactNode {
  const [{ width, height }, setFrame] = useState(useSafeAreaFrame());
  const fontScale = useSyncExternalStore(device.onFontScaleChange, device.getFontScale);
  const size = useMemo(() => ({ width, height, fontScale }), [fontScale, height, width]);
  return (
    <Column fill gap="none" onLayout={event => setFrame(event.nativeEvent.layout)}>
      <AppSizeContext value={size}>{children}</AppSizeContext>
    </Column>
  );
}

export function useAppSize(): AppSize {
  return use(AppSizeContext);
}

export function useTextScale(maxScale: number): number {
  return Math.min(useAppSize().fontScale, maxScale);
}
