import type { Action } from '../../components/Button';
import { useIsEntitled } from '../../hooks/useEntitlement';
import { useConnectionStatus } from '../../hooks/useSwitchSession';
import type { ChangeRequest } from '../../lib/changes/ChangeRequest';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Builds buttons that open a preview. They push it, because `navigate` would reuse a result screen's own route. */
export function usePreviewAction(formRouteKey?: string): (label: string, request: ChangeRequest) => Action {
  const navigation = useAppNavigation();
  const isEntitled = useIsEntitled();
  const isDisabled = useConnectionStatus() !== 'connected';

  function openPreview(request: ChangeRequest): void {
    // The second press of a double tap finds the screen already covered.
    if (!navigation.isFocused()) return;
    if (isEntitled) navigation.push('ChangePreview', { request, formRouteKey });
    else navigation.navigate('Paywall');
  }

  return (label, request) => ({ label, isDisabled, onPress: () => openPreview(request) });
}
