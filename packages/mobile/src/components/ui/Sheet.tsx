import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;

// By default the library announces the sheet, its background and its handle as sliders, which cannot be adjusted.
const DECORATIVE_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Rendered at the app's root, outside the contexts of the screen that owns the sheet. */
  children: ReactNode;
}

export function Sheet({ title, isOpen, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const horizontalMargin = Math.max(0, (useWindowDimensions().width - MAX_SHEET_WIDTH) / 2);
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    const sheet = sheetRef.current;
    if (!isOpen || !sheet) return;

    Keyboard.dismiss();
    sheet.present();
    isPresented.current = true;

    return () => {
      // Dismissing a sheet that a gesture has already dismissed would stop it from opening again.
      if (isPresented.current) sheet.dismiss();
    };
  }, [isOpen]);
  useHardwareBack(isOpen, () => sheetRef.current?.dismiss());

  function handleDismiss(): void {
    isPresented.current = false;
    if (isOpen) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...DECORATIVE_PROPS}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: horizontalMargin }}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Row justify="space-between" style={styles.titleRow}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <IconButton icon="close" accessibilityLabel={`Close ${title}`} onPress={onClose} />
        </Row>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver out of the screen beneath the sheet. */
function SheetContainer({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, { pointerEvents: 'none' }]} />;
}

function SheetHandle(props: BottomSheetHandleProps) {
  return <BottomSheetHandle {...props} {...DECORATIVE_PROPS} />;
}

const useStyles = createStyles((colors) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { backgroundColor: colors.borderStrong },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  titleRow: { marginRight: -spacing.sm, marginBottom: -spacing.sm },
}));
