import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { HStack } from '../../components/Stack';
import { SwipeActions } from '../../components/SwipeActions';
import { Text } from '../../components/Text';
import { formatTimeSince } from '../../lib/format/time';
import { PLATFORM_NAMES } from '../../lib/model/platform';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { TRUST_MODE_ICONS } from '../shared/trustModes';

export function SwitchCard({
  profile,
  onDelete,
}: {
  profile: SwitchProfile;
  onDelete: (profile: SwitchProfile) => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: profileId, platform, trustMode, lastConnectedAt } = profile;
  const actions = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('ProfileEditor', { profileId }),
    },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: () => onDelete(profile) },
  ];

  return (
    <SwipeActions isCard itemKey={profileId} actions={actions}>
      <Card gap="sm" onPress={() => navigation.navigate('Switch', { profileId })}>
        <HStack justify="space-between" canWrap>
          <Text variant="headline">{profile.name}</Text>
          {!profile.credentialRef && (
            <Pill tone="warning" icon={KeyRound} label={t('switches.needsCredentials')} />
          )}
        </HStack>
        <HStack justify="space-between" canWrap>
          <HStack canWrap>
            <Icon
              icon={TRUST_MODE_ICONS[trustMode]}
              tone={trustMode === 'lab' ? 'warning' : 'muted'}
              size={16}
            />
            <Text variant="footnote" tone="muted" isMono>
              {formatEndpoint(profile)}
            </Text>
            {platform !== 'unknown' && <Pill tone="muted" label={PLATFORM_NAMES[platform]} />}
          </HStack>
          <Text variant="footnote" tone="muted">
            {lastConnectedAt ? formatTimeSince(lastConnectedAt) : t('switches.neverConnected')}
          </Text>
        </HStack>
      </Card>
    </SwipeActions>
  );
}
