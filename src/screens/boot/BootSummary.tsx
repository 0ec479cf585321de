import isEqual from 'fast-deep-equal';
import Pencil from 'lucide-react-native/icons/pencil';
import Save from 'lucide-react-native/icons/save';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { type ImageUse, listBootProblems } from '../../lib/config/boot/status';
import type { BootImageSet, BootInfo } from '../../lib/model/system';
import { usePreviewAction } from '../changes/usePreviewAction';
import { AreaProblems } from '../configure/AreaProblems';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { InstallModeCallout } from './InstallModeCallout';

function formatImageSet({ kickstartImage, systemImage }: BootImageSet): string {
  return [kickstartImage, systemImage].filter(Boolean).join('\n');
}

export function BootSummary({ bootInfo }: { bootInfo: BootInfo }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const createPreviewAction = usePreviewAction();
  const { configured, nextReload, isInstallMode } = bootInfo;
  const isUnsaved = configured.systemImage !== null && !isEqual(configured, nextReload);
  const uses: ImageUse[] = isUnsaved ? ['running', 'nextReload', 'configured'] : ['running', 'nextReload'];

  return (
    <>
      {isUnsaved && (
        <Callout
          tone="warning"
          icon={Save}
          title={t('boot.unsaved')}
          detail={t('boot.unsavedDetail')}
          action={createPreviewAction(t('boot.saveConfig'), { type: 'saveConfig' })}
        />
      )}
      <AreaProblems problems={listBootProblems(bootInfo)} />
      <Section title={t('boot.software')}>
        <RowGroup>
          {uses.map((use) => (
            <ListRow
              key={use}
              title={t(`boot.uses.${use}`)}
              subtitle={
                formatImageSet(bootInfo[use]) ||
                t(use === 'running' || isInstallMode ? 'common.unknown' : 'boot.notSet')
              }
              isSubtitleMono
            />
          ))}
          <ListRow
            icon={Pencil}
            title={t('boot.changeImage')}
            titleTone="accent"
            onPress={() => openEditor('BootForm', {})}
          />
        </RowGroup>
      </Section>
      {isInstallMode && <InstallModeCallout />}
    </>
  );
}
