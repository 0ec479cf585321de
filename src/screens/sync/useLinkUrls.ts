import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { parseLinkUrl } from '../../lib/sync/linkCode';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** Opens the confirmation screen for a link URL, whether it launched the app or arrived later. */
export function useLinkUrls(): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    function openLinkUrl(url: string | null): void {
      const code = parseLinkUrl(url ?? '');
      if (code === null) return;
      // The native module would otherwise return this URL again when the navigator remounts.
      clearInitialURL();
      navigation.navigate('JoinGroup', { code });
    }

    openLinkUrl(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => openLinkUrl(url));
    return () => subscription.remove();
  }, [navigation]);
}
