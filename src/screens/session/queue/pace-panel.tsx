import type { ReactElement } from 'react';

import { Icon } from '@/components/base/icon';
import { SegmentedProgress } from '@/components/base/segmented-progress';
import { Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { DisplayHeader, DisplayPanel } from '@/components/layout/display-panel';
import { Row } from '@/components/layout/row';
import { getCompletedSteps } from '@/domain/logging/steps';
import { shouldOfferFit } from '@/domain/pacing/fit';
import type { Session } from '@/domain/session';

import { usePace } from '../use-pace';

interface PacePanelProps {
  session: Session;
  onFit: () => void;
}

export function PacePanel({ session, onFit }: PacePanelProps): ReactElement {
  const { pace, remainingMinutes, projectedMinutes } = usePace(session);
  const minutesOver = projectedMinutes - session.targetMinutes;
  const completedCount = getCompletedSteps(session).length;
  const offersFit = shouldOfferFit(projectedMinutes, session.targetMinutes);
  const color = offersFit ? 'accent' : 'textMuted';
  return (
    <Touchable onPress={onFit}>
      <DisplayPanel>
        <DisplayHeader
          text={`${remainingMinutes} min left`}
          detail={minutesOver > 0 ? `${minutesOver} min over` : 'On target'}
        />
        <SegmentedProgress
          count={completedCount + pace.estimates.length}
          filledCount={completedCount}
          marksCurrent
        />
        <Row isSpread>
          <Text variant="captionStrong" color={color}>
            {offersFit ? 'Fit to target' : "Change today's target"}
          </Text>
          <Icon name="chevron-forward" size={16} color={color} />
        </Row>
      </DisplayPanel>
    </Touchable>
  );
}
