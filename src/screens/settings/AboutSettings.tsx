import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function AboutSettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <ListRow
          icon={BookOpen}
          title={t('connect.apiHelp.title')}
          hasChevron
          onPress={() => navigation.navigate('ApiHelp')}
        />
        <ListRow
          icon={EyeOff}
          title={t('settings.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={FileText}
          title={t('settings.licences')}
          hasChevron
          onPress={() => navigation.navigate('Licences')}
        />
        <KeyValueRow label={t('settings.version')} value={Constants.expoConfig?.version} isMono />
      </RowGroup>
    </Section>
  );
}
