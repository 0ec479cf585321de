import { useKeyboardState } from 'react-native-keyboard-controller';

/** Measured from the window's bottom edge; 0 while the keyboard is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
