import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ModalLayer } from './modal-layer';
import { Entrance } from '../base/entrance';

/** A full-screen step that returns a result to the screen under it, which keeps its state. */
export function Overlay({ children, ...props }: ComponentProps<typeof ModalLayer>): ReactElement {
  return (
    <ModalLayer {...props}>
      <Entrance style={StyleSheet.absoluteFill}>{children}</Entrance>
    </ModalLayer>
  );
}
