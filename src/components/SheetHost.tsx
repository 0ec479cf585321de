import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface SheetHostState {
  isFocused: boolean;
  setOpenSheetCount: Dispatch<SetStateAction<number>>;
}

const SheetHostContext = createContext<SheetHostState | null>(null);

interface SheetHostProps {
  /** False while another screen covers this one; its open sheets then ignore Android back. */
  isFocused: boolean;
  children: ReactNode;
}

/**
 * Renders the sheets of one stack screen. A native modal screen covers the root view and has insets of its
 * own, so each screen needs a host. Sheet content sees only the contexts above its host.
 */
export function SheetHost({ isFocused, children }: SheetHostProps) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hostState = useMemo(() => ({ isFocused, setOpenSheetCount }), [isFocused]);
  return (
    <SafeAreaProvider>
      <SheetHostContext value={hostState}>
        <PortalProvider>
          {/* TalkBack ignores aria-modal. Without collapsable, toggling this would re-parent the native views. */}
          <View
            collapsable={false}
            importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.screen}
          >
            {children}
          </View>
        </PortalProvider>
      </SheetHostContext>
    </SafeAreaProvider>
  );
}

/** While `isOpen`, hides the host's screen from screen readers and routes Android back to `onClose`. */
export function useSheetModality(isOpen: boolean, onClose: () => void): void {
  const hostState = useContext(SheetHostContext);
  if (!hostState) throw new Error('Sheet must be rendered inside SheetHost');
  const { isFocused, setOpenSheetCount } = hostState;

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isFocused]);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
