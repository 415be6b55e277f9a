import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { DisplayLabel, DisplayPanel, DisplayTitle } from '@/components/layout/display-panel';
import { Fill, Row } from '@/components/layout/row';
import { useIsShortScreen } from '@/components/layout/screen-metrics';
import { LoadedBar } from '@/components/plates/barbell-diagram';
import { EntryProgress } from '@/components/workouts/entry-progress';
import { spacing } from '@/constants/theme';
import { getSessionTotals } from '@/domain/history/session-totals';
import type { Step } from '@/domain/logging/steps';
import type { Session } from '@/domain/session';
import { getQuantity } from '@/domain/set-values';
import { formatCount, joinClauses } from '@/domain/text/quantities';
import { describeStepPosition } from '@/domain/text/set-labels';
import { formatLoad, formatLoadHint, formatSet } from '@/domain/text/set-text';
import { convertFromKg } from '@/domain/weights/units';
import { useBodyStats } from '@/store/selectors';

import { HoldTimer } from './hold-timer';
import type { OpenSheet } from './session-sheet';

/** With more digits than this, the largest type would run into the plates. */
const MAX_LARGE_DIGIT_COUNT = 6;

/** "82.5 kg × 8", or "12 reps" for an unweighted set. */
function SetFigures({ step, isCompact }: { step: Step; isCompact: boolean }): ReactElement {
  const { unit } = useBodyStats();
  const { entry, set } = step;
  const weight = convertFromKg(set.weight, unit);
  const quantity = getQuantity(set);
  const isLong = `${weight}${quantity}`.length > MAX_LARGE_DIGIT_COUNT;
  const variant = isCompact || isLong ? 'title' : 'titleLarge';
  const repsLabel = quantity === 1 ? 'rep' : 'reps';
  return (
    <Row
      accessible
      aria-label={formatSet(set, entry.exercise, unit)}
      gap={spacing.xs}
      style={styles.figures}
    >
      {weight > 0 && (
        <>
          <Text variant={variant} color="accent">
            {weight}
          </Text>
          <Text variant="subheading" color="accent">
            {unit}
          </Text>
          <Text variant={variant} color="accentMuted" style={styles.times}>
            ×
          </Text>
        </>
      )}
      <Text variant={variant} color="accent">
        {quantity}
      </Text>
      {(entry.exercise.isTimed || weight === 0) && (
        <Text variant="subheading" color="accent">
          {entry.exercise.isTimed ? 's' : repsLabel}
        </Text>
      )}
    </Row>
  );
}

interface FocusPanelProps {
  session: Session;
  step: Step;
  onOpenSheet: OpenSheet;
}

export function FocusPanel({ session, step, onOpenSheet }: FocusPanelProps): ReactElement {
  const gym = useBodyStats();
  const isCompact = useIsShortScreen();
  const { entry, set } = step;
  const position = describeStepPosition(session, step);
  const hint =
    formatLoadHint(set.weight, entry.exercise, gym) ??
    (set.weight === 0 ? formatLoad([set], entry.exercise, gym.unit) : null);
  const caption = isCompact ? joinClauses(position, hint?.toLowerCase()) : hint;

  return (
    <DisplayPanel testID="focus-panel" style={[styles.panel, isCompact && styles.compactPanel]}>
      {!isCompact && (
        <Row isSpread>
          <Text variant="displayLabel" color="accent">
            {position}
          </Text>
          <EntryProgress
            entry={entry}
            marksCurrent={set.kind === 'working'}
            color="accent"
            trackColor="accentTrack"
          />
        </Row>
      )}
      <Row gap={spacing.xs} style={!isCompact && styles.body}>
        <Fill>
          <SetFigures step={step} isCompact={isCompact} />
          {caption && <Caption color="accentMuted">{caption}</Caption>}
        </Fill>
        {set.holdSeconds !== undefined && <HoldTimer key={set.id} seconds={set.holdSeconds} />}
        {set.holdSeconds === undefined && entry.exercise.usesBar && (
          <Touchable
            aria-label="Plates"
            onPress={() => onOpenSheet({ name: 'plates', entryId: entry.id, setId: set.id })}
          >
            <LoadedBar weightKg={set.weight} width={isCompact ? 70 : 96} />
          </Touchable>
        )}
      </Row>
    </DisplayPanel>
  );
}

export function AllDonePanel({ session }: { session: Session }): ReactElement {
  const { completedSetCount } = getSessionTotals(session);
  return (
    <DisplayPanel>
      <View>
        <DisplayTitle text={completedSetCount > 0 ? 'All sets done' : 'All skipped'} />
        <DisplayLabel>{`${formatCount(completedSetCount, 'set')} logged`}</DisplayLabel>
      </View>
    </DisplayPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2 },
  compactPanel: { paddingVertical: spacing.xs },
  // The same height with and without plates keeps the set rows still between exercises.
  body: { minHeight: 72 },
  figures: { alignItems: 'baseline', flexWrap: 'wrap' },
  times: { marginHorizontal: spacing.xs },
});
