import { useIsFocused } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useLiveAnnouncement } from '../../components/useLiveAnnouncement';
import { useConnectionStatus, useSwitchSession } from '../../hooks/useSwitchSession';

export function UnverifiedTlsBanner() {
  const { t } = useTranslation();
  return <Banner tone="caution" icon={ShieldOff} title={t('session.unverifiedTls')} />;
}

interface SwitchBannersProps {
  /** The age of the data on screen, such as `45 s ago`. */
  dataAge: string | null;
  isStale: boolean;
  onRetry: () => void;
}

export function SwitchBanners({ dataAge, isStale, onRetry }: SwitchBannersProps) {
  const { t } = useTranslation();
  const { profile } = useSwitchSession();
  const isDisconnected = useConnectionStatus() !== 'connected';
  const detail = dataAge ? t('session.dataAge', { dataAge }) : undefined;
  const retryAction = { label: t('common.retry'), onPress: onRetry };
  useLiveAnnouncement(useIsFocused() && isDisconnected ? t('session.disconnected') : undefined);
  return (
    <>
      {profile.trustMode === 'lab' && <UnverifiedTlsBanner />}
      {isDisconnected && (
        <Banner
          tone="danger"
          icon={Unplug}
          title={t('session.disconnected')}
          detail={detail}
          action={retryAction}
        />
      )}
      {!isDisconnected && isStale && (
        <Banner tone="warning" icon={Clock} title={t('session.stale')} detail={detail} action={retryAction} />
      )}
    </>
  );
}
