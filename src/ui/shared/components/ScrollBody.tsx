import type { PropsWithChildren, ReactNode } from 'react';

import { useScrollProps } from '@ui/shared/hooks/useScrollProps';

import { Column } from './Flex';
import { KeyboardScrollView } from './KeyboardScrollView';

type ScrollBodyProps = PropsWithChildren<{ isForm?: boolean }>;

/** A screen's scrolling content. A form has wider gaps and no pull-to-refresh. */
export function ScrollBody({ isForm, children }: ScrollBodyProps): ReactNode {
  const { refreshControl, ...scrollProps } = useScrollProps();
  return (
    <KeyboardScrollView {...scrollProps} refreshControl={isForm ? undefined : refreshControl}>
      <Column gap={isForm ? 'lg' : 'md'}>{children}</Column>
    </KeyboardScrollView>
  );
}
