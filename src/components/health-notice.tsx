import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './base/icon';
import { Caption } from './base/text';
import { Fill, Row } from './layout/row';

export function HealthNotice(): ReactElement {
  return (
    <Row style={styles.row}>
      <Icon name="medkit-outline" />
      <Fill>
        <Caption>
          Training numbers are a starting point, not medical advice. Stop if something hurts, and
          ask a doctor if you are unsure.
        </Caption>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', paddingHorizontal: 2 } });
