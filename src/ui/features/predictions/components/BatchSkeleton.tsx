import type { ReactNode } from 'react';

import { SIDES } from '@domain/match';
import { Card } from '@ui/shared/components/Card';
import { Row, Column } from '@ui/shared/components/Flex';
import { Placeholder } from '@ui/shared/components/Skeleton';
import { FLAG_SIZES, TOUCH_SIZE, RADII, SPACING } from '@ui/shared/theme/metrics';

const CARD_COUNT = 4;

export function BatchSkeleton(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} gap="sm">
      <Placeholder width="35%" height={14} />
      {SIDES.map(side => (
        <Row key={side}>
          <Placeholder width={FLAG_SIZES.sm} height={FLAG_SIZES.sm} />
          <Column fill>
            <Placeholder width="70%" height={14} />
          </Column>
          <Placeholder width={TOUCH_SIZE} height={TOUCH_SIZE} radius={RADII.control} />
          <Placeholder width={SPACING.xl} height={6} />
          <Placeholder width={TOUCH_SIZE} height={TOUCH_SIZE} radius={RADII.control} />
        </Row>
      ))}
    </Card>
  ));
}
