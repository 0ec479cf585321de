import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { IsBackBlockedContext, useAndroidBack } from '../../components/useAndroidBack';
import { AuthenticateUserContext, useAppLock } from '../../hooks/useAppLock';

/** Covers the app while it is locked. The screens stay mounted, so a form or a running change is not lost. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { isLocked, requestUnlock, authenticateUser } = useAppLock();
  return (
    <AuthenticateUserContext value={authenticateUser}>
      <View aria-hidden={isLocked} collapsable={false} style={StyleSheet.absoluteFill}>
        <IsBackBlockedContext value={isLocked}>{children}</IsBackBlockedContext>
      </View>
      {isLocked && <LockScreen onUnlock={requestUnlock} />}
    </AuthenticateUserContext>
  );
}

function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  // Android back leaves the app instead of navigating behind the lock.
  useAndroidBack(true, () => BackHandler.exitApp());

  return (
    <View role="dialog" aria-modal aria-label={t('appLock.locked')} style={StyleSheet.absoluteFill}>
      <Screen
        title={t('session.appName')}
        hasLargeTitle
        footer={<Button label={t('appLock.unlock')} onPress={onUnlock} />}
      >
        <EmptyState
          icon={LockKeyhole}
          tone="accent"
          title={t('appLock.locked')}
          detail={t('appLock.lockedDetail')}
        />
      </Screen>
    </View>
  );
}
