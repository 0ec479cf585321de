import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSwitchSession } from '../../hooks/useSwitchSession';
import { detachSecrets } from '../../lib/changes/config/detachedSecrets';
import type { ConfigArea } from '../../lib/config/ConfigArea';
import { listConfigEdits } from '../../lib/config/configEdits';
import { useOpenEditor } from '../navigation/useAppNavigation';

/** Opens the preview for an edited configuration, or sets `refusal` to the reason why it cannot. */
export function usePreviewChange<Config extends object>(area: ConfigArea<Config>, formRouteKey?: string) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { connection } = useSwitchSession();
  const [refusal, setRefusal] = useState<string | null>(null);

  function previewChange(currentConfig: Config, desiredConfig: Config): void {
    const edits = listConfigEdits(currentConfig, desiredConfig);
    const reason =
      edits.length === 0
        ? t('configure.nothingChanged')
        : area.findRefusal?.(currentConfig, desiredConfig, connection);
    setRefusal(reason ?? null);
    if (!reason)
      openEditor('ChangePreview', {
        request: detachSecrets({ type: 'config', areaId: area.id, edits }),
        formRouteKey,
      });
  }

  return { previewChange, refusal };
}
