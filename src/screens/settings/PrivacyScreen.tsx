import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Network from 'lucide-react-native/icons/network';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../navigation/routeParams';

const TOPICS = [
  { id: 'tracking', icon: EyeOff },
  { id: 'traffic', icon: Network },
  { id: 'logins', icon: KeyRound },
  { id: 'storage', icon: Smartphone },
  { id: 'sync', icon: Cloud },
  { id: 'purchases', icon: CreditCard },
] as const;

export function PrivacyScreen({ navigation }: RouteProps<'Privacy'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')} onBack={() => navigation.goBack()}>
      <RowGroup>
        {TOPICS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`settings.privacy.${id}.title`)}
            subtitle={t(`settings.privacy.${id}.detail`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
