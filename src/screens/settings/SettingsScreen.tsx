import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AppLockSettings } from '../appLock/AppLockSettings';
import { ModePill } from '../shared/ModePill';
import { SyncSettings } from '../sync/SyncSettings';
import { AboutSettings } from './AboutSettings';
import { ConnectionSettings } from './ConnectionSettings';
import { SubscriptionSettings } from './SubscriptionSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} hasLargeTitle isInsideTabBar leading={<ModePill />}>
      <SubscriptionSettings />
      <SyncSettings />
      <ConnectionSettings />
      <AppLockSettings />
      <AboutSettings />
    </Screen>
  );
}
