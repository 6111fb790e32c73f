import type { ReactNode } from 'react';

import { useIsOffline } from '@data/queries/connection';

import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import { OfflineNote } from './OfflineNote';

/** A button that is disabled, with the reason, while the app is offline. */
export function OnlineButton(props: Omit<ButtonProps, 'isDisabled'>): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Column>
      <OfflineNote />
      <Button {...props} isDisabled={isOffline} />
    </Column>
  );
}
