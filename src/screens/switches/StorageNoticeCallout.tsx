import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { setStorageNotice } from '../../lib/store/storageNoticeSlice';

export function StorageNoticeCallout() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.storageNotice);
  if (!notice) return null;
  return (
    <Callout
      tone="warning"
      icon={TriangleAlert}
      title={t(`switches.storage.${notice}.title`)}
      detail={t(`switches.storage.${notice}.detail`)}
      action={{ label: t('switches.storage.dismiss'), onPress: () => dispatch(setStorageNotice(null)) }}
    />
  );
}
