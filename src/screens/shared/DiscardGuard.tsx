import { type NavigationAction, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Asks before the header, a swipe or Android back discards edits. A screen above the form may close it freely. */
export function DiscardGuard({ hasEdits }: { hasEdits: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasEdits && isFocused, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title={t('session.discard.title')}
      message={t('session.discard.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('session.discard.keepEditing')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
