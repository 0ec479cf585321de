import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ChangeRefusedError, describeChangeError } from '../../lib/changes/ChangeRefusedError';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface PreviewUnavailableProps {
  error: unknown;
  onRetry: () => void;
  onCancel: () => void;
}

export function PreviewUnavailable({ error, onRetry, onCancel }: PreviewUnavailableProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cancelButton = <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />;
  if (!(error instanceof ChangeRefusedError)) {
    return (
      <ErrorState error={error} onRetry={onRetry}>
        {cancelButton}
      </ErrorState>
    );
  }

  const isUnnecessary = error.reason === 'nothingToChange';
  const checkpointsAction = {
    label: t('changes.preview.openCheckpoints'),
    onPress: () => navigation.replace('Checkpoints'),
  };
  return (
    <EmptyState
      {...describeChangeError(error)}
      icon={isUnnecessary ? CircleCheck : Ban}
      tone={isUnnecessary ? 'muted' : 'warning'}
      action={error.reason === 'checkpointTableFull' ? checkpointsAction : undefined}
    >
      {cancelButton}
    </EmptyState>
  );
}
