import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...props }: CardProps): ReactElement {
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <Card style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  padded: { padding: spacing.lg, gap: spacing.sm },
  divider: { height: 1, backgroundColor: colors.divider },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
