import type { ReactNode } from 'react';

import { useAnnouncement } from '@ui/shared/hooks/useAnnouncement';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Typography } from './Typography';

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row role="alert">
      <Icon name="alert-circle-outline" size="sm" color="live" />
      <Typography variant="caption" color="live" fill>
        {message}
      </Typography>
    </Row>
  );
}
