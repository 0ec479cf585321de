import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { useIsEntitled } from '../../hooks/useEntitlement';
import type { RouteParams } from './routeParams';

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** `navigate` for screens that change a switch. A viewer gets the Paywall instead, before any request is sent. */
export function useOpenEditor(): AppNavigation['navigate'] {
  const navigation = useAppNavigation();
  const isEntitled = useIsEntitled();
  const openPaywall = useCallback(() => navigation.navigate('Paywall'), [navigation]);
  return isEntitled ? navigation.navigate : openPaywall;
}
