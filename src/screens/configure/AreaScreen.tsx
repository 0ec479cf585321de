import type { ReactNode } from 'react';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import type { ConfigArea } from '../../lib/config/ConfigArea';
import { hasErrorKind } from '../../lib/model/switchError';
import { QueryContent } from '../shared/QueryContent';
import { SwitchScreen } from '../shared/SwitchScreen';

interface AreaScreenProps<Config extends object> {
  area: ConfigArea<Config>;
  title: string;
  actions?: ReactNode;
  /** Operational state. It stays visible when the account may not read the configuration. */
  status?: ReactNode;
  children: (config: Config) => ReactNode;
}

/** The list screen of an area with a few sections. An area with many objects uses ResourceListScreen. */
export function AreaScreen<Config extends object>({
  area,
  status,
  children,
  ...screenProps
}: AreaScreenProps<Config>) {
  const query = useAreaConfig(area);
  const hasStatus = status !== undefined && !hasErrorKind(query.error, 'unsupported');
  return (
    <SwitchScreen query={query} {...screenProps}>
      {hasStatus && status}
      <QueryContent query={query} isCompact={hasStatus}>
        {children}
      </QueryContent>
    </SwitchScreen>
  );
}
