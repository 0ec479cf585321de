import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RouteProps } from '../navigation/routeParams';
import { ApiCommands } from './ApiCommands';

export function ApiHelpScreen({ navigation }: RouteProps<'ApiHelp'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('connect.apiHelp.title')} onBack={() => navigation.goBack()}>
      <Text tone="muted">{t('connect.apiHelp.introduction')}</Text>
      <ApiCommands apiType="auto" />
    </Screen>
  );
}
