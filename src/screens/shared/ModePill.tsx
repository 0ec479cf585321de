import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useIsEntitled } from '../../hooks/useEntitlement';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function ModePill() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useIsEntitled() ? (
    <Pill label={t('session.configMode')} tone="accent" icon={Pencil} />
  ) : (
    <Pill
      label={t('session.readOnlyMode')}
      tone="muted"
      icon={Eye}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
