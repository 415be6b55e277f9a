import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Row } from './row';
import { Text } from '../base/text';

interface SectionLabelProps {
  text: string;
  trailing?: ReactNode;
}

export function SectionLabel({ text, trailing }: SectionLabelProps): ReactElement {
  return (
    <Row isSpread style={styles.row}>
      <Text role="heading" variant="displayLabel" color="textMuted">
        {text}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs, marginBottom: -2, paddingHorizontal: 2 },
});
