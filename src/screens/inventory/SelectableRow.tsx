import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { formatCount } from '../../lib/format/numbers';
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
  return (
    <ListRow
      {...rowProps}
      subtitle={item.address}
      isSubtitleMono
      trailing={!item.hasLogin && <Pill tone="warning" label={t('inventory.passwords.noLogin')} />}
    />
  );
}
