import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tag } from '@/components/base/badge';
import { IconButton } from '@/components/base/icon-button';
import { Caption, Text } from '@/components/base/text';
import { Touchable } from '@/components/base/touchable';
import { Row } from '@/components/layout/row';
import { spacing } from '@/constants/theme';
import type { Session, SessionEntry } from '@/domain/session';
import { isInActiveSuperset } from '@/domain/text/set-labels';

import type { OpenSheet } from './session-sheet';

interface ExerciseHeadingProps {
  session: Session;
  entry: SessionEntry;
  onOpenSheet: OpenSheet;
}

export function ExerciseHeading({
  session,
  entry,
  onOpenSheet,
}: ExerciseHeadingProps): ReactElement {
  const entryId = entry.id;
  return (
    <Row>
      <Touchable
        accessibilityHint="Shows the form and your note"
        style={styles.fill}
        onPress={() => onOpenSheet({ name: 'form', entryId })}
      >
        <Text testID="session-exercise" variant="heading">
          {entry.exercise.name}
        </Text>
        <Row gap={spacing.sm}>
          <Caption>{`Exercise ${session.entries.indexOf(entry) + 1} of ${session.entries.length}`}</Caption>
          {isInActiveSuperset(session, entry) && <Tag text="Superset" />}
          {entry.note !== '' && (
            <Caption color="text" numberOfLines={1} style={styles.fill}>
              {entry.note}
            </Caption>
          )}
        </Row>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label="Exercise menu"
        onPress={() => onOpenSheet({ name: 'menu', entryId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
