import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { VStack } from '../../components/Stack';
import { formatCount } from '../../lib/format/numbers';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import { useTheme } from '../../theme/theme';
import type { SelectableItem } from './listSelectableItems';

export function SelectableRow({ item, onToggle }: { item: SelectableItem; onToggle: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowProps = {
    title: item.title,
    selectionRole: 'checkbox',
    isSelected: item.isSelected,
    onPress: onToggle,
  } as const;

  if (item.type === 'site') {
    return (
      <View style={{ backgroundColor: colors.surfaceRaised }}>
        <ListRow
          {...rowProps}
          icon={MapPin}
          iconTone="muted"
          trailing={formatCount(item.profileIds.length)}
        />
      </View>
    );
  }

  const { profile } = item;
  return (
    <ListRow
      {...rowProps}
      subtitle={formatEndpoint(profile)}
      isSubtitleMono
      trailing={
        <VStack gap="xs" align="flex-end">
          {profile.trustMode === 'lab' && <Pill tone="warning" label={t('switches.trustModes.lab.label')} />}
          {profile.credentialRef === null && <Pill label={t('inventory.passwords.noLogin')} />}
        </VStack>
      }
    />
  );
}
