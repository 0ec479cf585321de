import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { formatDateTime } from '../../lib/format/time';
import type { LinkedDevice } from '../../lib/sync/SyncApi';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { getDeviceName } from './getDeviceName';
import { UnlinkSheet } from './UnlinkSheet';

export function DeviceSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceName } = useRuntime().services;
  const { devices, isEnabled } = useAppSelector((state) => state.sync);
  const [selectedDevice, setSelectedDevice] = useState<LinkedDevice>();

  return (
    <Section title={t('sync.devices.title')}>
      <RowGroup>
        {devices.length > 0 && (
          <ListRow
            icon={Smartphone}
            iconTone="muted"
            title={deviceName}
            subtitle={t('sync.devices.current')}
          />
        )}
        {devices
          .filter(({ isCurrent }) => !isCurrent)
          .map((device) => (
            <ListRow
              key={device.id}
              icon={Smartphone}
              iconTone="muted"
              title={getDeviceName(device)}
              subtitle={t('sync.devices.linkedAt', { date: formatDateTime(device.linkedAt) })}
              trailing={
                <IconButton
                  icon={Unlink}
                  tone="danger"
                  size={20}
                  label={t('sync.devices.unlinkNamed', { name: getDeviceName(device) })}
                  onPress={() => setSelectedDevice(device)}
                />
              }
            />
          ))}
        <ListRow
          icon={QrCode}
          title={t('sync.link.title')}
          subtitle={isEnabled ? t('sync.link.rowDetail') : t('sync.link.rowDetailWhileOff')}
          isDisabled={!isEnabled}
          hasChevron
          onPress={() => navigation.navigate('LinkDevice')}
        />
        <ListRow
          icon={Keyboard}
          title={t('sync.join.row')}
          subtitle={t('sync.join.rowDetail')}
          hasChevron
          onPress={() => navigation.navigate('JoinGroup', { code: '' })}
        />
      </RowGroup>
      <UnlinkSheet device={selectedDevice} onClose={() => setSelectedDevice(undefined)} />
    </Section>
  );
}
