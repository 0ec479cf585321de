import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { IconButton } from '../../components/IconButton';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntime } from '../../hooks/useRuntime';
import { formatTimeSince } from '../../lib/format/time';
import { selectPendingUploads } from '../../lib/sync/profileVersions';
import { selectSyncStatus } from '../../lib/sync/selectSyncStatus';
import type { RouteProps } from '../navigation/routeParams';
import { DeviceSection } from './DeviceSection';
import { LeaveActions } from './LeaveActions';
import { PendingChangeList } from './PendingChangeList';
import { RefusalCallouts } from './RefusalCallouts';
import { RemovalCallout } from './RemovalCallout';
import { SyncToggle } from './SyncToggle';

const AGE_UPDATE_INTERVAL_MS = 15_000;

export function SyncScreen({ navigation }: RouteProps<'Sync'>) {
  const { t } = useTranslation();
  const { syncProfiles } = useRuntime().syncEngine;
  const status = useAppSelector(selectSyncStatus);
  const pendingUploadCount = useAppSelector((state) => selectPendingUploads(state).length);
  const isEnabled = status !== 'off';
  useEffect(() => void syncProfiles(), [syncProfiles]);

  return (
    <Screen
      title={t('sync.title')}
      onBack={() => navigation.goBack()}
      actions={
        isEnabled && (
          <IconButton
            icon={RefreshCw}
            label={t('sync.syncNow')}
            isDisabled={status === 'syncing' || status === 'rateLimited'}
            onPress={() => void syncProfiles()}
          />
        )
      }
    >
      <RowGroup>
        <SyncToggle />
        {isEnabled && <LastSyncRow />}
        {isEnabled && pendingUploadCount > 0 && (
          <KeyValueRow
            label={t('sync.pendingUploads')}
            value={t('sync.changeCount', { count: pendingUploadCount })}
          />
        )}
      </RowGroup>
      <RemovalCallout />
      {status === 'unavailable' && (
        <Callout
          tone="warning"
          icon={CloudOff}
          title={t('sync.unavailable.title')}
          detail={t('sync.unavailable.detail')}
        />
      )}
      {status === 'incomplete' && <RefusalCallouts />}
      <PendingChangeList />
      <DeviceSection />
      <Section title={t('sync.data.title')}>
        <RowGroup>
          <ListRow
            icon={CloudUpload}
            title={t('sync.data.uploaded')}
            subtitle={t('sync.data.uploadedDetail')}
          />
          <ListRow
            icon={LockKeyhole}
            iconTone="success"
            title={t('sync.data.local')}
            subtitle={t('sync.data.localDetail')}
          />
        </RowGroup>
      </Section>
      <LeaveActions />
    </Screen>
  );
}

function LastSyncRow() {
  const { t } = useTranslation();
  const lastSyncedAt = useAppSelector((state) => state.sync.lastSyncedAt);
  const currentTime = useCurrentTime(AGE_UPDATE_INTERVAL_MS);
  const value = lastSyncedAt === null ? t('common.never') : formatTimeSince(lastSyncedAt, currentTime);
  return <KeyValueRow label={t('sync.lastSync')} value={value} />;
}
