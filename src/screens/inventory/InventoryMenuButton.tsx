import FileDown from 'lucide-react-native/icons/file-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectUnpinnedProfiles } from '../../lib/inventory/fingerprintReview';
import { formatProfileCsv } from '../../lib/profiles/formatProfileCsv';
import { selectProfiles } from '../../lib/store/profilesSlice';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { formatSwitchCount } from './formatSwitchCount';

const EXPORT_FILE_NAME = 'trunkline-switches.csv';

export function InventoryMenuButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { shareService } = useRuntime().services;
  const { showToast } = useToast();
  const profiles = useAppSelector(selectProfiles);
  const unpinnedCount = useAppSelector(selectUnpinnedProfiles).length;
  const [isOpen, setIsOpen] = useState(false);

  function exportProfiles(): void {
    shareService
      .shareCsvFile(EXPORT_FILE_NAME, formatProfileCsv(profiles))
      .catch(() => showToast(t('inventory.menu.exportFailed'), 'danger'));
  }

  const actions: SheetAction[] = [
    {
      label: t('inventory.import.title'),
      detail: t('inventory.menu.importDetail'),
      icon: FileDown,
      onPress: () => navigation.navigate('Import'),
    },
    {
      label: t('inventory.menu.export'),
      detail: t('inventory.menu.exportDetail'),
      icon: Share,
      onPress: exportProfiles,
    },
    {
      label: t('inventory.fingerprints.title'),
      detail:
        unpinnedCount > 0
          ? t('inventory.menu.unpinned', { switches: formatSwitchCount(unpinnedCount) })
          : t('inventory.fingerprints.emptyTitle'),
      icon: ShieldQuestionMark,
      onPress: () => navigation.navigate('FingerprintReview'),
    },
    {
      label: t('inventory.passwords.title'),
      detail: t('inventory.menu.passwordsDetail'),
      icon: KeyRound,
      onPress: () => navigation.navigate('PasswordUpdate'),
    },
  ];

  return (
    <>
      <IconButton icon={FileDown} label={t('inventory.menu.title')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title={t('inventory.menu.title')}
        subtitle={formatSwitchCount(profiles.length)}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
