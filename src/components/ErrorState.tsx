import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Lock from 'lucide-react-native/icons/lock';
import PowerOff from 'lucide-react-native/icons/power-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../lib/format/describeError';
import { hasErrorKind, isConnectionError } from '../lib/model/switchError';
import { Callout } from './Callout';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  /** Not offered for an unsupported, disabled or forbidden resource, where it would fail again. */
  onRetry?: () => void;
  /** Renders a Callout, for one failed part of a screen. */
  isCompact?: boolean;
  /** Further actions or guidance. */
  children?: ReactNode;
}

function getErrorAppearance(error: unknown) {
  if (hasErrorKind(error, 'unsupported')) return { icon: CircleSlash, tone: 'muted' } as const;
  if (hasErrorKind(error, 'featureDisabled')) return { icon: PowerOff, tone: 'muted' } as const;
  if (hasErrorKind(error, 'privilege', 'readOnly')) return { icon: Lock, tone: 'muted' } as const;
  if (isConnectionError(error)) return { icon: Unplug, tone: 'danger' } as const;
  return { icon: TriangleAlert, tone: 'danger' } as const;
}

export function ErrorState({ error, onRetry, isCompact, children }: ErrorStateProps) {
  const { t } = useTranslation();
  const { icon, tone } = getErrorAppearance(error);
  const retryAction =
    onRetry && tone === 'danger' ? { label: t('common.retry'), onPress: onRetry } : undefined;
  const Container = isCompact ? Callout : EmptyState;
  return (
    <Container {...describeError(error)} icon={icon} tone={tone} action={retryAction}>
      {children}
    </Container>
  );
}
