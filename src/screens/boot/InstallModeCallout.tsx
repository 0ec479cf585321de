import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';

export function InstallModeCallout() {
  const { t } = useTranslation();
  return (
    <Callout
      tone="accent"
      icon={Package}
      title={t('boot.installMode')}
      detail={t('boot.installModeDetail')}
    />
  );
}
