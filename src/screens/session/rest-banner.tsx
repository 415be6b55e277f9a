import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entrance } from '@/components/base/entrance';
import { PillButton } from '@/components/base/pill-button';
import { SegmentedProgress } from '@/components/base/segmented-progress';
import { Text } from '@/components/base/text';
import { useAnnouncement } from '@/components/base/use-announcement';
import { DisplayLabel, DisplayPanel } from '@/components/layout/display-panel';
import { Row } from '@/components/layout/row';
import { useIsShortScreen } from '@/components/layout/screen-metrics';
import { colors, spacing } from '@/constants/theme';
import { extendRest, REST_STEP_SECONDS, skipRest } from '@/domain/logging/rest';
import type { Countdown } from '@/domain/session';
import { formatCount, formatCountdown } from '@/domain/text/quantities';
import { useRemainingSeconds } from '@/store/use-clock';

import { useSessionActions } from './use-session-actions';

/** Doto's colon looks like a plus sign, so it is drawn as two squares. */
function CountdownDigits({ seconds }: { seconds: number }): ReactElement {
  const [minutesText, secondsText] = formatCountdown(seconds).split(':');
  return (
    <Row
      accessible
      role="timer"
      aria-label={`Rest, ${formatCount(seconds, 'second')} left`}
      gap={2}
    >
      <Text variant="displayLarge" color="accent">
        {minutesText}
      </Text>
      <View style={styles.colon}>
        <View style={styles.colonDot} />
        <View style={styles.colonDot} />
      </View>
      <Text variant="displayLarge" color="accent">
        {secondsText}
      </Text>
    </Row>
  );
}

export function RestBanner({ rest }: { rest: Countdown }): ReactElement {
  const { updateSession } = useSessionActions();
  const isCompact = useIsShortScreen();
  const seconds = useRemainingSeconds(rest);
  useAnnouncement(seconds === 0 ? 'Rest is over' : null);
  return (
    <DisplayPanel style={[styles.panel, isCompact && styles.compactPanel]}>
      {seconds > 0 ? (
        <Row isSpread gap={0}>
          <CountdownDigits seconds={seconds} />
          <Row gap={spacing.sm}>
            <PillButton
              label={`+${REST_STEP_SECONDS} s`}
              onPress={() => updateSession(extendRest)}
            />
            <PillButton
              label="Skip"
              aria-label="Skip rest"
              onPress={() => updateSession(skipRest)}
            />
          </Row>
        </Row>
      ) : (
        <Row isSpread>
          <Entrance animation="zoom">
            <Text variant="displayLarge" color="accent">
              Go
            </Text>
          </Entrance>
          <DisplayLabel>Rest is over</DisplayLabel>
        </Row>
      )}
      {!isCompact && <SegmentedProgress count={rest.durationSeconds} filledCount={seconds} />}
    </DisplayPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2, paddingTop: 6, paddingBottom: spacing.md },
  compactPanel: { paddingTop: 0, paddingBottom: 0 },
  colon: { gap: 10, marginLeft: 1, marginRight: 6 },
  colonDot: { width: 5, height: 5, backgroundColor: colors.accent },
});
