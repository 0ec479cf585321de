import { useTranslation } from 'react-i18next';
import { CheckpointList } from './CheckpointList';

/** Opened above a form when the table is full, so that freeing a slot does not discard the form. */
export function CheckpointsScreen() {
  const { t } = useTranslation();
  return <CheckpointList title={t('checkpoints.title')} />;
}
