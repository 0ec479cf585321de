import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppSelector } from '../../hooks/useAppStore';
import { hasPendingChange } from '../../lib/profiles/pendingChange';
import { selectProfiles } from '../../lib/store/profilesSlice';
import { useAppNavigation } from '../navigation/useAppNavigation';

const MAX_ROW_COUNT = 5;

export function PendingChangeList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profiles = useAppSelector(selectProfiles).filter(hasPendingChange);
  const omittedCount = profiles.length - MAX_ROW_COUNT;
  return (
    <RowGroup>
      {profiles.slice(0, MAX_ROW_COUNT).map(({ id, name }) => (
        <ListRow
          key={id}
          icon={ShieldAlert}
          iconTone="warning"
          title={name}
          subtitle={t('sync.pending.heading')}
          hasChevron
          onPress={() => navigation.navigate('PendingChange', { profileId: id })}
        />
      ))}
      {omittedCount > 0 && (
        <ListRow
          title={t('sync.pending.more', { count: omittedCount })}
          subtitle={t('sync.pending.moreDetail')}
        />
      )}
    </RowGroup>
  );
}
