import type { ReactElement } from 'react';

import { Caption } from './text';
import { useAnnouncement } from './use-announcement';

export function ErrorText({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Caption role="alert" color="danger">
      {message}
    </Caption>
  );
}
