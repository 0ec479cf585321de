import { createContext, use } from 'react';
import type { SwitchConnection } from '../lib/connection/createSwitchConnection';
import type { SwitchProfile } from '../lib/profiles/SwitchProfile';
import { type ConnectionStatus, selectConnectionStatus } from '../lib/store/connectionSlice';
import { useAppSelector } from './useAppStore';

export interface SwitchSession {
  /** The profile that the connection was made with, so that the header never names another address. */
  profile: SwitchProfile;
  connection: SwitchConnection;
  /** True while a login or certificate prompt covers the session. */
  isSuspended: boolean;
}

export const SwitchSessionContext = createContext<SwitchSession | null>(null);

export function useSwitchSession(): SwitchSession {
  const session = use(SwitchSessionContext);
  if (!session) throw new Error('useSwitchSession requires a SwitchSessionContext provider');
  return session;
}

export function useConnectionStatus(): ConnectionStatus {
  const { profile } = useSwitchSession();
  return useAppSelector((state) => selectConnectionStatus(state, profile.id));
}
