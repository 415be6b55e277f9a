import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { SetValues } from '@/domain/entry';
import type { ExerciseSnapshot } from '@/domain/exercise';
import type { SetLabel } from '@/domain/text/set-labels';
import { useBodyStats } from '@/store/selectors';

import { ColumnHeader, SetCellHeaders, SetCells } from './set-cells';
import { SET_HEADER_HEIGHT, SET_ROW_HEIGHT } from './set-scroll-view';
import type { SetEditor } from './use-set-editor';
import { Text } from '../base/text';
import { Card } from '../layout/card';
import { Row } from '../layout/row';

interface EditableSetTableProps {
  exercise: ExerciseSnapshot;
  rows: { set: SetValues & { id: string }; label: SetLabel; actions?: ReactNode }[];
  editor: SetEditor;
  actionsWidth?: number;
  children?: ReactNode;
}

/** Sets outside a running session: planned ones, or those of a finished session. */
export function EditableSetTable({
  exercise,
  rows,
  editor,
  actionsWidth = 0,
  children,
}: EditableSetTableProps): ReactElement {
  const { unit } = useBodyStats();
  return (
    <Card style={styles.card}>
      <Row gap={spacing.sm} style={styles.header}>
        <ColumnHeader style={styles.numberColumn}>Set</ColumnHeader>
        <SetCellHeaders exercise={exercise} unit={unit} />
        <View style={{ width: actionsWidth }} />
      </Row>
      {rows.map(({ set, label, actions }) => (
        <Row key={set.id} gap={spacing.sm} style={styles.row}>
          <Text variant="bodyStrong" color="textMuted" isCentered style={styles.numberColumn}>
            {label.short}
          </Text>
          <SetCells
            set={set}
            setLabel={label.long}
            exercise={exercise}
            unit={unit}
            appearance="pending"
            editor={editor}
          />
          <View style={{ width: actionsWidth }}>{actions}</View>
        </Row>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  header: { height: SET_HEADER_HEIGHT, paddingTop: spacing.sm },
  row: { height: SET_ROW_HEIGHT },
  numberColumn: { width: 36, paddingLeft: spacing.xs },
});
