import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useScrollProps } from '@ui/shared/hooks/useScrollProps';

import { Column } from './Flex';

type ScrollBodyProps = PropsWithChildren<{ isForm?: boolean }>;

/** A screen's scrolling content. A form has wider gaps and no pull-to-refresh. */
export function ScrollBody({ isForm, children }: ScrollBodyProps): ReactNode {
  const { refreshControl, ...scrollProps } = useScrollProps();
  return (
    <ScrollView {...scrollProps} refreshControl={isForm ? undefined : refreshControl}>
      <Column gap={isForm ? 'lg' : 'md'}>{children}</Column>
    </ScrollView>
  );
}
