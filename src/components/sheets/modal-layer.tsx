import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/store/stores-context';

import { useBackButton } from './use-back-button';

interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Renders above every screen and the tab bar, and hides them from screen readers. The portal
 * passes props on one render late, so a text input's state belongs inside `children`.
 */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  const id = useId();
  const { modalLayers, messages } = useStores();
  const isCovered = useStore(modalLayers, ({ ids }) => ids.includes(id) && ids.at(-1) !== id);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    messages.hideToast();
    modalLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => modalLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, messages, modalLayers]);

  return (
    <Portal>
      <View
        key={id}
        role="dialog"
        aria-label={label}
        collapsable={false}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={styles.layer}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
