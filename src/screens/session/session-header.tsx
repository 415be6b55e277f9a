import type { ReactElement } from 'react';

import { IconButton } from '@/components/base/icon-button';
import { PillButton } from '@/components/base/pill-button';
import { Caption } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { Header } from '@/components/layout/header';
import { navigateBack } from '@/components/layout/navigation';
import type { Session } from '@/domain/session';
import { joinClauses } from '@/domain/text/quantities';

import type { OpenSheet } from './session-sheet';
import { usePace } from './use-pace';

/** Extends the pace line's touch target over the title above it. */
const PACE_HIT_SLOP = { top: 24, bottom: 4 };

interface SessionHeaderProps {
  session: Session;
  onOpenSheet: OpenSheet;
  onFinish: () => void;
}

export function SessionHeader({
  session,
  onOpenSheet,
  onFinish,
}: SessionHeaderProps): ReactElement {
  const { elapsedMinutes, projectedMinutes } = usePace(session);
  const minutesOver = projectedMinutes - session.targetMinutes;
  return (
    <Header
      title={session.workoutName}
      subtitle={
        <Touchable
          accessibilityHint="Changes today's target"
          hitSlop={PACE_HIT_SLOP}
          onPress={() => onOpenSheet({ name: 'fit' })}
        >
          <Caption color={minutesOver > 0 ? 'accent' : 'textMuted'} isCentered>
            {joinClauses(
              `${elapsedMinutes} of ${session.targetMinutes} min`,
              minutesOver > 0 && `${minutesOver} over`,
            )}
          </Caption>
        </Touchable>
      }
      leading={<IconButton icon="chevron-down" label="Minimize workout" onPress={navigateBack} />}
      trailing={<PillButton label="Finish" onPress={onFinish} />}
    />
  );
}
