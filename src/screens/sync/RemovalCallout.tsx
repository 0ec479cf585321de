import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateSyncState } from '../../lib/store/syncSlice';

export function RemovalCallout() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wasRemoved = useAppSelector((state) => state.sync.wasRemoved);
  if (!wasRemoved) return null;
  return (
    <Callout
      tone="warning"
      icon={Unlink}
      title={t('sync.removed.title')}
      detail={t('sync.removed.detail')}
      action={{
        label: t('switches.storage.dismiss'),
        onPress: () => dispatch(updateSyncState({ wasRemoved: false })),
      }}
    />
  );
}
