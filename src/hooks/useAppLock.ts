import { createContext, use, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { t } from '../lib/i18n/i18n';
import type { AuthenticationResult } from '../lib/services/AppServices';
import { useAppSelector } from './useAppStore';
import { useRuntime } from './useRuntime';

type AuthenticateUser = (promptMessage: string) => Promise<AuthenticationResult>;

export const AuthenticateUserContext = createContext<AuthenticateUser | null>(null);

export function useAuthenticateUser(): AuthenticateUser {
  const authenticateUser = use(AuthenticateUserContext);
  if (!authenticateUser) throw new Error('useAuthenticateUser requires an AuthenticateUserContext provider');
  return authenticateUser;
}

/** Returns a check that passes at once while the app lock is off. */
export function useWriteApproval(): () => Promise<boolean> {
  const isEnabled = useAppSelector((state) => state.settings.isAppLockEnabled);
  const authenticateUser = useAuthenticateUser();
  return async () => !isEnabled || (await authenticateUser(t('appLock.applyPrompt'))) !== 'refused';
}

/** Locks at launch and on entering the background. The biometric prompt itself only makes the app `inactive`. */
export function useAppLock() {
  const { deviceAuthenticator } = useRuntime().services;
  const isEnabled = useAppSelector((state) => state.settings.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const pendingPromptRef = useRef<Promise<AuthenticationResult> | null>(null);

  const authenticateUser = useCallback<AuthenticateUser>(
    (promptMessage) => {
      pendingPromptRef.current ??= deviceAuthenticator
        .authenticateUser(promptMessage)
        .catch(() => 'refused' as const)
        .then((result) => {
          pendingPromptRef.current = null;
          // Removing the phone's passcode required that passcode, so `noDeviceLock` unlocks too.
          if (result !== 'refused') setIsLocked(false);
          return result;
        });
      return pendingPromptRef.current;
    },
    [deviceAuthenticator],
  );
  const requestUnlock = () => void authenticateUser(t('appLock.unlockPrompt'));
  const promptIfLocked = useEffectEvent(() => isLocked && requestUnlock());

  useEffect(() => {
    if (!isEnabled) return;
    void deviceAuthenticator.setSnapshotCovered(true);
    promptIfLocked();
    let shouldPromptOnReturn = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        // Android's passcode screen is another activity. Prompting on the return from it would loop.
        shouldPromptOnReturn = pendingPromptRef.current === null;
        Keyboard.dismiss();
        setIsLocked(true);
      } else if (appState === 'active' && shouldPromptOnReturn) {
        shouldPromptOnReturn = false;
        promptIfLocked();
      }
    });
    return () => {
      subscription.remove();
      void deviceAuthenticator.setSnapshotCovered(false);
    };
  }, [isEnabled, deviceAuthenticator]);

  return { isLocked, requestUnlock, authenticateUser };
}
