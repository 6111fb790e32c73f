import type { ReactNode } from 'react';

import { Card } from '@ui/shared/components/Card';
import { Row } from '@ui/shared/components/Flex';
import { Placeholder, ListSkeleton } from '@ui/shared/components/Skeleton';
import { TOUCH_SIZE, RADII, CONTROL_HEIGHT } from '@ui/shared/theme/metrics';

export function ChallengeSkeleton(): ReactNode {
  return (
    <>
      <Card gap="lg">
        <Row justify="space-between">
          <Placeholder width="30%" height={14} />
          <Placeholder width="30%" height={14} />
        </Row>
        <Row justify="space-between">
          <Placeholder width={64} height={TOUCH_SIZE} radius={RADII.control} />
          <Placeholder width={88} height={TOUCH_SIZE} radius={RADII.control} />
        </Row>
        <Placeholder width="100%" height={6} />
        <Placeholder width="40%" height={14} />
        <Placeholder width="100%" height={CONTROL_HEIGHT} radius={RADII.button} />
      </Card>
      <ListSkeleton rowCount={2} />
    </>
  );
}
