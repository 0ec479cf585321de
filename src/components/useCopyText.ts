import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from './Toast';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useCallback(
    async (text) => {
      void selectionAsync();
      const isCopied = await setStringAsync(text);
      if (isCopied) showToast(t('components.copied'));
      else showToast(t('components.copyFailed'), 'danger');
    },
    [showToast, t],
  );
}
