import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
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
  /** In the order of opening, so the last one is in front. */
  openSheetIds: string[];
  setOpenSheetIds: Dispatch<SetStateAction<string[]>>;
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
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const hostState = useMemo(() => ({ isFocused, openSheetIds, setOpenSheetIds }), [isFocused, openSheetIds]);
  return (
    <SafeAreaProvider>
      <SheetHostContext value={hostState}>
        <PortalProvider>
          {/* TalkBack ignores aria-modal. Without collapsable, toggling this would re-parent the native views. */}
          <View
            collapsable={false}
            importantForAccessibility={openSheetIds.length > 0 ? 'no-hide-descendants' : 'auto'}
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
export function useSheetModality(isOpen: boolean, onClose: () => void): { isInFront: boolean } {
  const hostState = useContext(SheetHostContext);
  if (!hostState) throw new Error('Sheet must be rendered inside SheetHost');
  const { isFocused, openSheetIds, setOpenSheetIds } = hostState;
  const sheetId = useId();
  const isInFront = isOpen && !openSheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);

  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!isInFront || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isInFront, isFocused]);

  return { isInFront };
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
