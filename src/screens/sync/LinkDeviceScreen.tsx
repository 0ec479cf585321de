import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCreateLinkCode } from '../../hooks/useSync';
import type { RouteProps } from '../navigation/routeParams';
import { describeSyncError } from './describeSyncError';
import { getDeviceName } from './getDeviceName';
import { LinkCodeDisplay } from './LinkCodeDisplay';

export function LinkDeviceScreen({ navigation }: RouteProps<'LinkDevice'>) {
  const { t } = useTranslation();
  const { devices, isEnabled } = useAppSelector((state) => state.sync);
  const { mutate: createLinkCode, data: linkCode, error } = useCreateLinkCode();
  const currentTime = useCurrentTime(1000);

  useEffect(() => {
    // The Sync screen explains why sync turned itself off.
    if (isEnabled) createLinkCode();
    else navigation.popTo('Sync');
  }, [isEnabled, createLinkCode, navigation]);

  function renderContent(): ReactNode {
    if (error) {
      return (
        <EmptyState
          icon={CloudOff}
          tone="danger"
          {...describeSyncError(error)}
          action={{ label: t('common.retry'), onPress: () => createLinkCode() }}
        />
      );
    }
    if (!linkCode) return <Skeleton variant="card" />;

    const joinedDevice = devices.find(({ id }) => !linkCode.existingDeviceIds.includes(id));
    if (joinedDevice) {
      return (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('sync.link.linked', { name: getDeviceName(joinedDevice) })}
          detail={t('sync.link.linkedDetail')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      );
    }
    if (currentTime >= linkCode.expiresAt) {
      return (
        <EmptyState
          icon={TimerOff}
          title={t('sync.link.expired')}
          detail={t('sync.link.expiredDetail')}
          action={{ label: t('sync.link.renew'), onPress: () => createLinkCode() }}
        />
      );
    }
    return <LinkCodeDisplay code={linkCode.code} remainingMs={linkCode.expiresAt - currentTime} />;
  }

  return (
    <Screen title={t('sync.link.title')} onBack={() => navigation.goBack()}>
      {renderContent()}
    </Screen>
  );
}
