import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { useChangeRecords } from '../../hooks/useChangeRecords';

/** Marks a result as older than the latest change, because a search is never repeated automatically. */
export function LaterChangeNote({ profileId, searchedAt }: { profileId: string; searchedAt: number }) {
  const { t } = useTranslation();
  const record = useChangeRecords(profileId).find(
    ({ state, request, createdAt }) =>
      state === 'applied' && request.type !== 'saveConfig' && createdAt >= searchedAt,
  );
  if (!record) return null;
  return <Footnote tone="warning" icon={History} text={t('find.laterChange', { title: record.title })} />;
}
