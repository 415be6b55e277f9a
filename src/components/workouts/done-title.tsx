import type { ReactElement } from 'react';

import { Icon } from '../base/icon';
import { DisplayTitle } from '../layout/display-panel';
import { Row } from '../layout/row';

export function DoneTitle({ workoutName }: { workoutName: string }): ReactElement {
  return (
    <Row isSpread>
      <DisplayTitle text={`${workoutName} done`} reservedWidth={48} />
      <Icon name="checkmark-circle" size={22} color="success" />
    </Row>
  );
}
