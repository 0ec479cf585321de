import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { TAB_BAR_HEIGHT } from './tabBar';
import { useRefreshControl } from './useRefreshControl';

/** Space below the caret for the rest of the focused field and its hint or error. */
const CARET_CLEARANCE = 56;

export interface ScreenProps extends ScreenHeaderProps {
  banners?: ReactNode;
  /** Fixed below the header: a SearchField, FilterChips or SegmentedControl. */
  toolbar?: ReactNode;
  /** The main actions, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as CardList does. */
  isScrollable?: boolean;
  /** Pull-to-refresh for scrollable content. The spinner lasts until a returned promise settles. */
  onRefresh?: () => unknown;
  /** True when a tab bar below the screen already covers the bottom inset. */
  isInsideTabBar?: boolean;
  children?: ReactNode;
}

/** Applies the screen margin and a 12 pt gap to its children. */
export function Screen({
  banners,
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  isInsideTabBar,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isInsideTabBar ? 0 : insets.bottom;
  // Without a footer, the content scrolls under the home indicator and ends above it.
  const scrolledInset = isScrollable && !footer ? bottomInset : 0;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset - scrolledInset,
  };
  // The keyboard's height is measured from the window's edge, so this part of it covers no content.
  const heightBelowContent = insets.bottom - scrolledInset + (isInsideTabBar ? TAB_BAR_HEIGHT : 0);

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={headerProps.onClose ?? headerProps.onBack}
      style={[styles.screen, safeAreaPadding]}
    >
      {banners}
      <ScreenHeader {...headerProps} />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
          extraKeyboardSpace={-heightBelowContent}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            styles.scrollableContent,
            { paddingBottom: spacing.lg + scrolledInset },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: heightBelowContent }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  scrollableContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
