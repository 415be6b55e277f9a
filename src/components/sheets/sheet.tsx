import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SHEET_SPRING } from '@/constants/motion';
import { colors, radii, spacing } from '@/constants/theme';

import { ModalLayer } from './modal-layer';
import { PillButton } from '../base/pill-button';
import { Caption, Text } from '../base/text';
import { Fill, Row } from '../layout/row';
import { useScreenInsets } from '../layout/screen-metrics';

const HANDLE_HEIGHT = 25;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const sheet = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      // A plain close is cancelled if the content's height changes, as when the keyboard hides.
      onPress={() => sheet.forceClose()}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
    />
  );
}

interface SheetProps {
  label: string;
  /** Replaces the content's own height. */
  height?: number;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. It is as tall as its content, in which a scroll view shrinks to fit. */
export function Sheet({ label, height, onClose, children }: SheetProps): ReactElement {
  const insets = useScreenInsets();
  const maxHeight = useWindowDimensions().height - insets.top - HANDLE_HEIGHT;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const paddingBottom = Math.max(insets.bottom, keyboardHeight + spacing.sm);
  return (
    <ModalLayer label={label} onClose={onClose}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        // The content has its own scrolling and dragging.
        enableContentPanningGesture={false}
        animationConfigs={SHEET_SPRING}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={onClose}
      >
        <BottomSheetView>
          <View testID="sheet" style={{ height, maxHeight, paddingBottom }}>
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </ModalLayer>
  );
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  closeLabel?: string;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  closeLabel = 'Close',
}: SheetHeaderProps): ReactElement {
  const sheet = useBottomSheet();
  return (
    <Row style={styles.header}>
      {leading}
      <Fill>
        <Text role="heading" variant={leading ? 'subheading' : 'heading'}>
          {title}
        </Text>
        {subtitle && <Caption>{subtitle}</Caption>}
      </Fill>
      <PillButton label={closeLabel} onPress={() => sheet.forceClose()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  handle: { width: 38, height: 5, backgroundColor: colors.surfaceHighlight },
  header: { marginBottom: spacing.md, paddingHorizontal: spacing.lg },
});
