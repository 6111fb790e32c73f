import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Column } from './Flex';

type AppSize = { width: number; height: number };

const AppSizeContext = createContext<AppSize>({ width: 0, height: 0 });

/** Measures the app's root view, which can be smaller than the window. */
export function AppSizeProvider({ children }: PropsWithChildren): ReactNode {
  const [size, setSize] = useState<AppSize>(useSafeAreaFrame());
  return (
    <Column fill gap="none" onLayout={event => setSize(event.nativeEvent.layout)}>
      <AppSizeContext value={size}>{children}</AppSizeContext>
    </Column>
  );
}

export function useAppSize(): AppSize {
  return use(AppSizeContext);
}
