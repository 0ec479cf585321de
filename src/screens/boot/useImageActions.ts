import Power from 'lucide-react-native/icons/power';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { findFileProtection } from '../../lib/changes/actions/deleteFile';
import { getImageKind } from '../../lib/config/boot/imageFiles';
import { formatBytes } from '../../lib/format/numbers';
import type { BootInfo, FlashFile } from '../../lib/model/system';
import { usePreviewAction } from '../changes/usePreviewAction';
import { useOpenEditor } from '../navigation/useAppNavigation';

/** `protection` is why the image cannot be deleted. */
export function useImageActions(
  file: FlashFile,
  bootInfo: BootInfo | undefined,
): { actions: SheetAction[]; protection: string | null } {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const createPreviewAction = usePreviewAction();
  const { name: fileName, sizeBytes } = file;

  // The preview checks the protection again on fresh data.
  const protection = bootInfo ? findFileProtection(fileName, bootInfo) : null;
  const previewAction = createPreviewAction(t('boot.deleteImage'), { type: 'deleteFile', fileName });
  const deleteAction: SheetAction = {
    ...previewAction,
    icon: Trash,
    isDestructive: true,
    isDisabled: previewAction.isDisabled || protection !== null,
    detail: protection ? undefined : t('boot.deleteImageDetail', { size: formatBytes(sizeBytes) }),
  };

  const kind = getImageKind(file);
  const isConfigured = Object.values(bootInfo?.configured ?? {}).includes(fileName);
  if (kind === 'package' || isConfigured) return { actions: [deleteAction], protection };
  const images = kind === 'kickstart' ? { kickstartImage: fileName } : { systemImage: fileName };
  const bootAction = {
    label: t('boot.useImage'),
    icon: Power,
    onPress: () => openEditor('BootForm', images),
  };
  return { actions: [bootAction, deleteAction], protection };
}
