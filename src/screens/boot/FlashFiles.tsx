import File from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { getImageKind, IMAGE_KINDS } from '../../lib/config/boot/imageFiles';
import { findImageUse } from '../../lib/config/boot/status';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatBytes } from '../../lib/format/numbers';
import { formatDate } from '../../lib/format/time';
import { sortNaturally } from '../../lib/model/naturalSort';
import type { BootInfo, FlashFile } from '../../lib/model/system';
import { spacing } from '../../theme/metrics';
import { AreaSection } from '../configure/AreaSection';
import { useImageActions } from './useImageActions';

const COLLAPSED_FILE_COUNT = 8;

interface FlashFilesProps {
  files: FlashFile[];
  /** undefined while loading, or when the account may not read it. */
  bootInfo: BootInfo | undefined;
}

function formatFileDetails({ sizeBytes, modifiedAt }: FlashFile): string {
  return joinDetails(
    sizeBytes !== null && formatBytes(sizeBytes),
    modifiedAt !== null && formatDate(modifiedAt),
  );
}

export function FlashFiles({ files, bootInfo }: FlashFilesProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedFiles = sortNaturally(files, ({ name }) => name);
  const images = IMAGE_KINDS.flatMap((kind) => sortedFiles.filter((file) => getImageKind(file) === kind));
  const otherFiles = sortedFiles.filter((file) => getImageKind(file) === null);
  const visibleFiles = isExpanded ? otherFiles : otherFiles.slice(0, COLLAPSED_FILE_COUNT);

  return (
    <>
      <AreaSection title={t('boot.images')} emptyText={t('boot.noImages')}>
        {images.map((file) => (
          <ImageRow key={file.name} file={file} bootInfo={bootInfo} />
        ))}
      </AreaSection>
      <AreaSection title={t('boot.otherFiles')} emptyText={t('boot.noOtherFiles')}>
        {visibleFiles.map((file) => (
          <ListRow
            key={file.name}
            icon={file.isDirectory ? Folder : File}
            iconTone="muted"
            title={file.name}
            isTitleMono
            subtitle={file.isDirectory ? t('boot.directory') : formatFileDetails(file)}
          />
        ))}
        {visibleFiles.length < otherFiles.length && (
          <ListRow
            title={t('boot.showAllFiles', { count: otherFiles.length })}
            titleTone="accent"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </AreaSection>
    </>
  );
}

function ImageRow({ file, bootInfo }: { file: FlashFile } & Pick<FlashFilesProps, 'bootInfo'>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { actions, protection } = useImageActions(file, bootInfo);
  const imageUse = bootInfo && findImageUse(file.name, bootInfo);
  const heading = { title: file.name, isTitleMono: true, subtitle: formatFileDetails(file) };
  return (
    <>
      <ListRow {...heading} hasChevron onPress={() => setIsSheetOpen(true)}>
        {imageUse && (
          <View style={{ paddingTop: spacing.xs }}>
            <Pill label={t(`boot.uses.${imageUse}`)} tone={imageUse === 'running' ? 'success' : 'accent'} />
          </View>
        )}
      </ListRow>
      <ActionSheet
        {...heading}
        subtitle={protection ?? heading.subtitle}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={actions}
      />
    </>
  );
}
