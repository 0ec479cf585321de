import Save from 'lucide-react-native/icons/save';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useOverview, useSavedState } from '../../hooks/useOverview';
import { useConnectionStatus, useSwitchSession } from '../../hooks/useSwitchSession';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { ModePill } from '../shared/ModePill';
import { QueryContent } from '../shared/QueryContent';
import { SwitchScreen } from '../shared/SwitchScreen';
import { HealthSummary } from './HealthSummary';
import { PlatformCard } from './PlatformCard';
import { UnfinishedChangeCallout } from './UnfinishedChangeCallout';
import { ViewTiles } from './ViewTiles';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { profile } = useSwitchSession();
  const query = useOverview();
  const savedState = useSavedState();
  const openEditor = useOpenEditor();
  const saveAction = {
    label: t('dashboard.saveConfig'),
    isDisabled: useConnectionStatus() !== 'connected',
    onPress: () => openEditor('ChangePreview', { request: { type: 'saveConfig' } }),
  };

  return (
    <SwitchScreen
      title={profile.name}
      subtitle={formatEndpoint(profile)}
      query={query}
      actions={<ModePill />}
    >
      <UnfinishedChangeCallout />
      <QueryContent query={query} skeleton="dashboard">
        {(overview) => (
          <>
            <PlatformCard overview={overview} />
            <HealthSummary overview={overview} />
          </>
        )}
      </QueryContent>
      {savedState === 'unsaved' && (
        <Callout tone="accent" icon={Save} title={t('dashboard.unsaved')} action={saveAction} />
      )}
      <ViewTiles />
    </SwitchScreen>
  );
}
