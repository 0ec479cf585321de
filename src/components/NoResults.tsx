import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

/** Without a `query`, the text refers to the active filter. */
export function NoResults({ query = '' }: { query?: string }) {
  const { t } = useTranslation();
  const trimmedQuery = query.trim();
  return (
    // The View does not grow, so the message stays below the search field and above the keyboard.
    <View>
      <EmptyState
        icon={SearchX}
        title={t('components.noResults.title')}
        detail={
          trimmedQuery
            ? t('components.noResults.query', { query: trimmedQuery })
            : t('components.noResults.filter')
        }
      />
    </View>
  );
}
