import BottomSheet, { useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { fixedColors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { useSheetModality } from './SheetHost';
import { useLiveAnnouncement } from './useLiveAnnouncement';

const ANIMATION_MS = 250;

/** Greater than a scroll view's threshold, so that overflowing content scrolls instead of dragging the sheet. */
const DRAG_THRESHOLD = 20;

export interface SheetProps extends SheetContentProps {
  onClose: () => void;
}

/** A modal bottom sheet. Its content is mounted anew each time it opens. */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  const sheetId = useId();
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openCount, setOpenCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  }
  if (!isOpen && phase === 'open') setPhase('closing');

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  function handleHidden() {
    setPhase('closed');
    // Still open means that the user dragged the sheet down. If the owner keeps it open, it reappears.
    if (isOpen) onClose();
  }

  if (phase === 'closed') return null;
  return (
    <Portal>
      <SheetOverlay key={`${sheetId}-${openCount}`} {...props} onHidden={handleHidden} />
    </Portal>
  );
}

function SheetOverlay({ onClose, onHidden, ...contentProps }: SheetProps & { onHidden: () => void }) {
  const { isOpen, title, isScrollable = true } = contentProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: ANIMATION_MS });
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const { isInFront } = useSheetModality(isOpen, onClose);
  useLiveAnnouncement(isInFront ? title : undefined);

  const reportHidden = useEffectEvent(onHidden);
  useEffect(() => {
    if (isOpen) return;
    sheetRef.current?.close();
    // BottomSheet ignores close() before its first layout, and then never calls onClose.
    const timer = setTimeout(() => reportHidden(), ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isInFront}
      aria-hidden={!isInFront}
      // A flattened view is not the native parent of its children, and would miss VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one "adjustable" element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={animationConfigs}
        enablePanDownToClose
        activeOffsetY={DRAG_THRESHOLD}
        enableContentPanningGesture={isScrollable}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onHidden}
      >
        <SheetContent {...contentProps} />
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: fixedColors.backdrop },
  background: {
    marginHorizontal: -1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
