import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { PortStrip } from '../../components/charts/PortStrip';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { HStack } from '../../components/Stack';
import { SwipeActions } from '../../components/SwipeActions';
import { Text } from '../../components/Text';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { listSwitchStatuses } from '../../lib/fleet/switchStatus';
import { formatTimeSince } from '../../lib/format/time';
import { PLATFORM_NAMES } from '../../lib/model/platform';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { findHealthCheck } from '../../lib/store/healthSlice';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PORT_TONES } from '../shared/portTones';
import { TRUST_MODE_ICONS } from '../shared/trustModes';
import { PendingChangePill } from '../sync/PendingChangePill';
import { SwitchStatusPill } from './SwitchStatusPill';
import { useProfileActions } from './useProfileActions';

const AGE_UPDATE_INTERVAL_MS = 15_000;

interface SwitchCardProps {
  profile: SwitchProfile;
  onLongPress: (profile: SwitchProfile) => void;
  onDelete: (profile: SwitchProfile) => void;
}

export function SwitchCard({ profile, onLongPress, onDelete }: SwitchCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const check = useAppSelector((state) => findHealthCheck(state.health, profile));
  const { swipeActions } = useProfileActions(profile, onDelete);
  const { id: profileId, platform, trustMode } = profile;
  const ports = check && 'health' in check ? check.health.ports : [];
  const upCount = ports.filter((port) => port === 'up' || port === 'risingErrors').length;

  return (
    <SwipeActions isCard itemKey={profileId} actions={swipeActions}>
      <Card
        gap="sm"
        onPress={() => navigation.navigate('Switch', { profileId })}
        onLongPress={() => onLongPress(profile)}
      >
        <HStack canWrap gap="xs" style={styles.titleRow}>
          <Text variant="headline" style={styles.name}>
            {profile.name}
          </Text>
          <PendingChangePill profile={profile} />
          {listSwitchStatuses(profile, check).map((status) => (
            <SwitchStatusPill key={status.type} status={status} />
          ))}
        </HStack>
        <HStack justify="space-between" canWrap={isNarrow}>
          <HStack style={styles.endpoint}>
            <View accessible role="img" aria-label={t(`switches.trustModes.${trustMode}.label`)}>
              <Icon
                icon={TRUST_MODE_ICONS[trustMode]}
                tone={trustMode === 'lab' ? 'warning' : 'muted'}
                size={16}
              />
            </View>
            <Text variant="footnote" tone="muted" isMono numberOfLines={1}>
              {formatEndpoint(profile)}
            </Text>
            {platform !== 'unknown' && <Pill tone="muted" label={PLATFORM_NAMES[platform]} />}
          </HStack>
          <AgeLabel timestamp={check?.checkedAt ?? profile.lastConnectedAt} />
        </HStack>
        {ports.length > 0 && (
          <PortStrip
            tones={ports.map((port) => PORT_TONES[port])}
            label={t('fleet.portsUp', { upCount, count: ports.length })}
          />
        )}
      </Card>
    </SwipeActions>
  );
}

function AgeLabel({ timestamp }: { timestamp: number | string | null }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(AGE_UPDATE_INTERVAL_MS);
  return (
    <Text variant="footnote" tone="muted" style={styles.age}>
      {timestamp === null ? t('switches.neverConnected') : formatTimeSince(timestamp, currentTime)}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A pill's height, so that a result that arrives does not move the text.
  titleRow: { minHeight: 24 },
  age: { flexShrink: 0 },
  name: { flexGrow: 1 },
  endpoint: { flexShrink: 1 },
});
