import { BottomSheetView } from '@gorhom/bottom-sheet';
import { memo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { Divider } from './Divider';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

/** The handle, plus enough backdrop to tap. */
const TOP_CLEARANCE = 72;

export interface SheetContentProps {
  isOpen: boolean;
  title: string;
  isTitleMono?: boolean;
  subtitle?: string | null;
  /** Rendered beside the title: a Pill or an IconButton. */
  accessory?: ReactNode;
  footer?: ReactNode;
  /** False gives a full-height sheet for content that scrolls itself, as CardList does. */
  isScrollable?: boolean;
  children?: ReactNode;
}

function SheetLayout({
  title,
  isTitleMono,
  subtitle,
  accessory,
  footer,
  isScrollable = true,
  children,
}: SheetContentProps) {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = windowHeight - insets.top - TOP_CLEARANCE;
  const [isFullHeight, setIsFullHeight] = useState(false);
  // The sheet is sized by its content, so this padding lifts the fields and the footer above the keyboard.
  const paddingBottom = Math.max(keyboardHeight, insets.bottom);
  return (
    <BottomSheetView>
      <View
        onLayout={({ nativeEvent }) => setIsFullHeight(nativeEvent.layout.height > maxHeight - 1)}
        style={[{ paddingBottom }, isScrollable ? { maxHeight } : { height: maxHeight }]}
      >
        <HStack justify="space-between" canWrap style={styles.block}>
          <View style={styles.titles}>
            <Text role="heading" variant="title" isMono={isTitleMono}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="footnote" tone="muted" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {accessory}
        </HStack>
        {isScrollable ? (
          <SheetScrollView>{children}</SheetScrollView>
        ) : (
          <VStack flex={1} style={styles.fixedContent}>
            {children}
          </VStack>
        )}
        {footer && isFullHeight ? <Divider /> : null}
        {footer ? (
          <VStack gap="sm" style={[styles.block, styles.footer]}>
            {footer}
          </VStack>
        ) : null}
      </View>
    </BottomSheetView>
  );
}

/** Keeps its last content while closing, when the owner has usually cleared the item that it showed. */
export const SheetContent = memo(SheetLayout, (_previousProps, nextProps) => !nextProps.isOpen);

function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top + height + spacing.xxl - layout.height) }),
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={[styles.block, styles.scrollableContent]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  titles: { maxWidth: '100%' },
  scrollableContent: { gap: spacing.md },
  fixedContent: { paddingHorizontal: SCREEN_MARGIN },
  footer: { paddingTop: spacing.md },
});
