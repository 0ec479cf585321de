import { type NavigationAction, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Set while an overlay hides the form and its question. The overlay's screen then guards the edits instead. */
export const CoveredEditsContext = createContext<((hasEdits: boolean) => void) | null>(null);

/** Asks before the header, a swipe or Android back discards edits. A screen above the form may close it freely. */
export function DiscardGuard({ hasEdits }: { hasEdits: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const setHasCoveredEdits = use(CoveredEditsContext);
  usePreventRemove(hasEdits && isFocused && !setHasCoveredEdits, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!hasEdits || !setHasCoveredEdits) return;
    setHasCoveredEdits(true);
    return () => setHasCoveredEdits(false);
  }, [hasEdits, setHasCoveredEdits]);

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
