import 'react-native-gesture-handler/jestSetup';
import type * as React from 'react';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's own mock never reports that a sheet has closed.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Component } = jest.requireActual<typeof React>('react');
  class BottomSheet extends Component<React.PropsWithChildren<{ onClose: () => void }>> {
    close() {
      this.props.onClose();
    }

    render() {
      return this.props.children;
    }
  }
  return { ...jest.requireActual('@gorhom/bottom-sheet/mock'), __esModule: true, default: BottomSheet };
});

// FlashList's jestSetup replaces the list with an export that does not exist, so only its layout is mocked.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// react-native-mmkv imports it, and it throws at import without its native module.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: async () => clipboardText,
    setStringAsync: async (text: string) => {
      clipboardText = text;
      return true;
    },
  };
});

// Under the Reanimated mock its gestures log an error on every render. Tests use the accessibility actions.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: ({ children }: React.PropsWithChildren) => children,
}));
