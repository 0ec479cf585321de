import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import type { Finding } from '../../../lib/diagnostics/CheckResult';
import { useAppNavigation, useOpenEditor } from '../../navigation/useAppNavigation';
import { CHECK_APPEARANCES } from '../checkAppearances';
import { IconBadge } from '../IconBadge';

export function FindingRow({ finding: { severity, title, evidence, link } }: { finding: Finding }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();

  function openLink(): void {
    switch (link.type) {
      case 'interface':
        return navigation.navigate('InterfaceDetail', { interfaceName: link.interfaceName });
      case 'portChannel':
        return navigation.navigate('PortChannels', { searchText: link.interfaceName });
      case 'area':
        return navigation.navigate('ConfigArea', { areaId: link.areaId });
      case 'hardware':
        return navigation.navigate('Hardware');
      case 'spanningTree':
        return navigation.navigate('SpanningTree');
      case 'logs':
        return navigation.navigate('Logs');
      case 'saveConfig':
        return openEditor('ChangePreview', { request: { type: 'saveConfig' } });
    }
  }

  return (
    <ListRow
      leading={<IconBadge {...CHECK_APPEARANCES[severity]} label={t(`diagnostics.severities.${severity}`)} />}
      title={title}
      subtitle={evidence}
      hasChevron
      onPress={openLink}
    />
  );
}
