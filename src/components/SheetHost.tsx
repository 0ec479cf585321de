import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from './useAndroidBack';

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

/** Renders the sheets of one stack screen, so that they leave with it. Their content sees only the contexts above. */
export function SheetHost({ isFocused, children }: SheetHostProps) {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const hostState = useMemo(() => ({ isFocused, openSheetIds, setOpenSheetIds }), [isFocused, openSheetIds]);
  const hasOpenSheet = openSheetIds.length > 0;
  return (
    <SheetHostContext value={hostState}>
      <PortalProvider>
        {/* Without collapsable, toggling these would re-parent the native views. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={hasOpenSheet}
          importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
          style={styles.screen}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetHostContext>
  );
}

function useHostState(): SheetHostState {
  const hostState = useContext(SheetHostContext);
  if (!hostState) throw new Error('Sheet must be rendered inside SheetHost');
  return hostState;
}

export function useHasOpenSheet(): boolean {
  return useHostState().openSheetIds.length > 0;
}

/** While `isOpen`, hides the host's screen from screen readers and routes Android back to `onClose`. */
export function useSheetModality(isOpen: boolean, onClose: () => void): { isInFront: boolean } {
  const { isFocused, openSheetIds, setOpenSheetIds } = useHostState();
  const sheetId = useId();
  const isInFront = isOpen && !openSheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, sheetId, setOpenSheetIds]);

  useAndroidBack(isInFront && isFocused, onClose);

  return { isInFront };
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
