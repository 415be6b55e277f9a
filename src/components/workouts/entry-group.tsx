import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { Divider } from '../layout/card';

interface EntryGroupProps<Entry> {
  group: Entry[];
  renderEntry: (entry: Entry, group: Entry[]) => ReactNode;
}

/** The rows of one group. A superset has a bar along its members. */
export function EntryGroup<Entry extends { id: string }>({
  group,
  renderEntry,
}: EntryGroupProps<Entry>): ReactElement {
  return (
    <View style={styles.group}>
      {group.map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 && <Divider />}
          {renderEntry(entry, group)}
        </Fragment>
      ))}
      {group.length > 1 && <View style={styles.supersetBar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { backgroundColor: colors.surface },
  supersetBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
});
