import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/base/icon';
import { SegmentedControl } from '@/components/base/segmented-control';
import { Caption, Text } from '@/components/base/text';
import { TextButton } from '@/components/base/text-button';
import { Touchable } from '@/components/base/touchable';
import { WeightSheet } from '@/components/keypad/weight-sheet';
import { ListCard } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SectionLabel } from '@/components/layout/section-label';
import { spacing } from '@/constants/theme';
import { formatWeight } from '@/domain/text/quantities';
import { formatLoad } from '@/domain/text/set-text';
import { convertFromKg } from '@/domain/weights/units';
import { useBodyStats } from '@/store/selectors';

import type { PlanChoices } from './use-plan-choices';

const RAISE_OPTIONS = [
  { value: false, label: 'Stay', isNeutral: true },
  { value: true, label: 'Raise' },
];

export function OverloadList({
  suggestions,
  chooseRaise,
}: Pick<PlanChoices, 'suggestions' | 'chooseRaise'>): ReactElement | null {
  const { unit } = useBodyStats();
  const [editedEntryId, setEditedEntryId] = useState<string | null>(null);
  const edited = suggestions.find(({ entry }) => entry.id === editedEntryId);
  if (suggestions.length === 0) return null;

  function raiseAll(): void {
    suggestions.forEach(({ entry }) => chooseRaise(entry.id, { isRaised: true }));
  }

  return (
    <>
      <SectionLabel
        text="Next time"
        trailing={
          <TextButton
            label="Raise all"
            color="accent"
            isSmall
            style={styles.raiseAll}
            onPress={raiseAll}
          />
        }
      />
      <ListCard>
        {suggestions.map(({ entry, currentKg, raisedKg, isRaised }) => (
          <Row key={entry.id} gap={spacing.sm} style={styles.row}>
            <Touchable
              accessibilityHint="Changes the raised weight"
              style={styles.description}
              onPress={() => setEditedEntryId(entry.id)}
            >
              <Text variant="bodyStrong">{entry.exercise.name}</Text>
              <Row gap={6}>
                <Caption>{`${convertFromKg(currentKg, unit)} → ${formatLoad([{ weight: raisedKg }], entry.exercise, unit)}`}</Caption>
                <Icon name="pencil" size={12} />
              </Row>
            </Touchable>
            <SegmentedControl
              label={entry.exercise.name}
              isInline
              options={RAISE_OPTIONS}
              value={isRaised}
              onChange={(value) => chooseRaise(entry.id, { isRaised: value })}
            />
          </Row>
        ))}
      </ListCard>
      {edited && (
        <WeightSheet
          title={edited.entry.exercise.name}
          hint={`Next time, instead of ${formatWeight(edited.currentKg, unit)}`}
          weightKg={edited.raisedKg}
          onSubmit={(raisedKg) => chooseRaise(edited.entry.id, { isRaised: true, raisedKg })}
          onClose={() => setEditedEntryId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  raiseAll: { marginVertical: -spacing.md },
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  description: { flex: 1, paddingVertical: 10 },
});
