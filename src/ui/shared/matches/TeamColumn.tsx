import type { ReactNode } from 'react';

import { Column } from '@ui/shared/components/Flex';

import { Flag, type FlagSize } from './Flag';
import { TeamName } from './TeamName';

export function TeamColumn({
  teamId,
  flagSize,
}: {
  teamId: string | null;
  flagSize: FlagSize;
}): ReactNode {
  return (
    <Column fill align="center">
      <Flag teamId={teamId} size={flagSize} />
      <TeamName teamId={teamId} variant="strong" color="text" align="center" />
    </Column>
  );
}
