import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/context/I18nContext';
import { createStyleHook, useTheme } from '@/context/ThemeContext';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { createTint } from '@/theme/colors';
import { RADII, SIZES, SPACING } from '@/theme/metrics';
import { LinkButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** The tab bar overlaps the content by its corner radius, so content ends this far above it. */
export const CONTENT_BOTTOM_PADDING = RADII.card + SPACING.cardGap;

/** The background, the top safe area and the keyboard inset, for a screen that scrolls itself. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.background}>
      <LinearGradient
        colors={[createTint(colors.primary), createTint(colors.primary, 0)]}
        style={styles.gradient}
      />
      {/* Android draws edge to edge, so it does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The iOS number pad has no key that closes it. */
function KeyboardBar({ summary }: { summary: string | undefined }) {
  const { t } = useI18n();
  return (
    <Row>
      <Column isFlexible>{summary && <Text variant="bodyBold">{summary}</Text>}</Column>
      <LinkButton label={t.common.done} onPress={Keyboard.dismiss} />
    </Row>
  );
}

type ScreenProps = PropsWithChildren<{
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** The current result, kept in view while the keyboard hides the rest. */
  keyboardSummary?: string;
  hasTabBar?: boolean;
  isCentered?: boolean;
}>;

export function Screen({ footer, keyboardSummary, hasTabBar, isCentered, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { contentRef, scrollViewProps } = useFocusedInputScroll(isKeyboardVisible);
  const bottomInset = hasTabBar || isKeyboardVisible ? 0 : insets.bottom;
  const hasFooter = Boolean(footer) || isKeyboardVisible;

  return (
    <ScreenFrame>
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, !hasFooter && { paddingBottom: bottomInset }]}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, isCentered && styles.centered]}
        >
          {children}
        </View>
      </ScrollView>
      {hasFooter && (
        <View
          style={[
            styles.footer,
            isKeyboardVisible && styles.footerAboveKeyboard,
            { paddingBottom: footer ? Math.max(bottomInset + SPACING.xs, SPACING.md) : 0 },
          ]}
        >
          {isKeyboardVisible && <KeyboardBar summary={keyboardSummary} />}
          {footer}
        </View>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: SIZES.headerGradient },
  frame: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: CONTENT_BOTTOM_PADDING,
    gap: SPACING.cardGap,
  },
  centered: { justifyContent: 'center' },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.xs },
  footerAboveKeyboard: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
