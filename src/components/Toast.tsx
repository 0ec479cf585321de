import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

type ToastTone = 'success' | 'danger';

const DURATIONS_MS: Record<ToastTone, number> = { success: 2500, danger: 6000 };

/** Keeps a tab bar or a footer's button visible. */
const BOTTOM_CLEARANCE = 104;

interface ToastProps {
  message: string;
  tone: ToastTone;
}

interface ToastController {
  showToast: (message: string, tone?: ToastTone) => void;
}

const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (!controller) throw new Error('useToast must be called inside ToastProvider');
  return controller;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const controller = useMemo<ToastController>(
    () => ({ showToast: (message, tone = 'success') => setToast({ message, tone }) }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, tone }: ToastProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(useKeyboardHeight(), insets.bottom) + BOTTOM_CLEARANCE;
  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View role="status" entering={FadeIn.duration(150)} style={[styles.toast, styles[tone]]}>
        <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={colors.background} size={18} />
        <Text weight="medium" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: '0 6px 20px #00000040',
  },
  success: { backgroundColor: colors.text },
  danger: { backgroundColor: colors.danger },
  message: { color: colors.background },
}));
