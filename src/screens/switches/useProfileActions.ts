import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function useProfileActions(
  profile: SwitchProfile | undefined,
  onDelete: (profile: SwitchProfile) => void,
): Record<'swipeActions' | 'sheetActions', SheetAction[]> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!profile) return { swipeActions: [], sheetActions: [] };

  const params = { profileId: profile.id };
  const editAction = {
    label: t('common.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('ProfileEditor', params),
  };
  const historyAction = {
    label: t('fleet.changeHistory'),
    icon: History,
    onPress: () => navigation.navigate('ChangeHistory', params),
  };
  const deleteAction = {
    label: t('common.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => onDelete(profile),
  };
  return {
    swipeActions: [editAction, deleteAction],
    sheetActions: [editAction, historyAction, deleteAction],
  };
}
