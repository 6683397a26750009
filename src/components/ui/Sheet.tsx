import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '@/context/ThemeContext';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/theme/metrics';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.transition };

// The library's handle and backdrop have English-only screen-reader labels, so the decorative
// parts are hidden from screen readers. Each sheet has its own button that closes it.

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    </View>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

type SheetProps = PropsWithChildren<{ isOpen: boolean; onDismiss: () => void }>;

export function Sheet({ isOpen, onDismiss, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View aria-hidden={!isOpen} style={StyleSheet.absoluteFill} onAccessibilityEscape={onDismiss}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        animationConfigs={ANIMATION_CONFIG}
        maxDynamicContentSize={height - insets.top - SPACING.xl}
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        style={styles.sheet}
        onClose={onDismiss}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: `0 -1px 0 ${colors.outline}`,
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
}));
