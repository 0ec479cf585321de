import CloudOff from 'lucide-react-native/icons/cloud-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useIsSyncConfigured } from '../../hooks/useSync';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PendingChangeList } from './PendingChangeList';
import { RemovalCallout } from './RemovalCallout';
import { SyncToggle } from './SyncToggle';

export function SyncSettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isConfigured = useIsSyncConfigured();

  if (!isConfigured) {
    return (
      <Section title={t('sync.title')}>
        <RowGroup>
          <ListRow
            icon={CloudOff}
            iconTone="muted"
            title={t('sync.notConfigured')}
            subtitle={t('sync.notConfiguredDetail')}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title={t('sync.title')} footnote={t('sync.footnote')}>
      <RemovalCallout />
      <PendingChangeList />
      <RowGroup>
        <SyncToggle />
        <ListRow
          icon={TabletSmartphone}
          title={t('sync.manage')}
          hasChevron
          onPress={() => navigation.navigate('Sync')}
        />
      </RowGroup>
    </Section>
  );
}
