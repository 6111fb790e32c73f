import type { ReactNode } from 'react';

import { Card } from '@ui/shared/components/Card';
import { Row, Column } from '@ui/shared/components/Flex';
import { Placeholder, ListSkeleton } from '@ui/shared/components/Skeleton';

const AVATAR_DIAMETERS = [52, 68, 52];

export function RankingSkeleton(): ReactNode {
  return (
    <>
      <Card>
        <Row align="flex-end">
          {AVATAR_DIAMETERS.map((diameter, index) => (
            <Column key={index} fill align="center" gap="md">
              <Placeholder width={diameter} height={diameter} />
              <Placeholder width={64} height={14} />
              <Placeholder width={44} height={22} />
            </Column>
          ))}
        </Row>
      </Card>
      <ListSkeleton />
    </>
  );
}
