import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useAppSelector } from '../../hooks/useAppStore';
import { SwitchError } from '../../lib/model/switchError';

const OFFLINE_ERROR = new SwitchError('offline', 'The phone has no network link');

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ComponentProps<typeof Skeleton>['variant'];
  /** For one section of a screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states. Cached data stays visible after a later failure. */
export function QueryContent<Data>({ query, skeleton, isCompact, children }: QueryContentProps<Data>) {
  const isLinkUp = useAppSelector((state) => state.connection.isLinkUp);
  if (query.data !== undefined) return children(query.data);
  if (!isLinkUp) return <ErrorState error={OFFLINE_ERROR} isCompact={isCompact} />;
  if (query.error)
    return <ErrorState error={query.error} isCompact={isCompact} onRetry={() => void query.refetch()} />;
  return <Skeleton variant={skeleton ?? (isCompact ? 'card' : 'list')} />;
}
