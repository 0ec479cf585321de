import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useRuntime } from '../../hooks/useRuntime';

export function ShareTextButton({ label, getText }: { label?: string; getText: () => string }) {
  const { t } = useTranslation();
  const { shareService } = useRuntime().services;
  const { showToast } = useToast();

  function shareText(): void {
    shareService.shareText(getText()).catch(() => showToast(t('common.shareFailed'), 'danger'));
  }

  return <IconButton icon={Share} label={label ?? t('common.share')} onPress={shareText} />;
}
