import { useIsFocused, useRoute } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { SheetHost, useHasOpenSheet } from '../../components/SheetHost';
import type { RouteName, ScreenComponents } from './routeParams';
import { useAppNavigation } from './useAppNavigation';

const Stack = createNativeStackNavigator();

/** A native modal presentation would cover toasts, the app lock and any screen that is opened from it. */
const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
const MODAL_ROUTES: string[] = ['Paywall', 'ChangePreview'] satisfies RouteName[];

/**
 * Turns the iOS back swipe off on a modal screen and under an open sheet. A swipe that a nested stack refuses goes
 * to its parent, where it would close the whole session, so the focused screen decides for both.
 */
function BackSwipeControl() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isModal = MODAL_ROUTES.includes(useRoute().name);
  const gestureEnabled = !useHasOpenSheet() && !isModal;

  useEffect(() => {
    if (!isFocused) return;
    navigation.setOptions({ gestureEnabled });
    navigation.getParent()?.setOptions({ gestureEnabled });
  }, [navigation, isFocused, gestureEnabled]);
  return null;
}

function ScreenLayout({ children }: { children: ReactNode }) {
  return (
    <SheetHost isFocused={useIsFocused()}>
      {/* Before the children, so that the effect of a nested stack's screen runs last. */}
      <BackSwipeControl />
      {children}
    </SheetHost>
  );
}

export function AppStack({
  initialRouteName,
  screens,
}: {
  initialRouteName: RouteName;
  screens: ScreenComponents;
}) {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={MODAL_ROUTES.includes(name) ? MODAL_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
