import { useIsFocused } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { SheetHost } from '../../components/SheetHost';
import type { RouteName, ScreenComponents } from './routeParams';

const Stack = createNativeStackNavigator();

/** A native modal presentation would cover toasts, the app lock and any screen that is opened from it. */
const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', gestureEnabled: false };
const MODAL_ROUTES: string[] = ['Paywall', 'ChangePreview'] satisfies RouteName[];

function ScreenSheetHost({ children }: { children: ReactNode }) {
  return <SheetHost isFocused={useIsFocused()}>{children}</SheetHost>;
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
      screenLayout={({ children }) => <ScreenSheetHost>{children}</ScreenSheetHost>}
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
