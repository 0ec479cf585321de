import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useAreaConfig, useAreaSupport } from '../../hooks/useAreaConfig';
import type { ConfigArea } from '../../lib/config/ConfigArea';
import { QueryContent } from '../shared/QueryContent';
import { SwitchScreen } from '../shared/SwitchScreen';

/** What a form passes on to its ChangeForm or ObjectForm. */
export interface AreaFormProps<Config extends object> {
  area: ConfigArea<Config>;
  title: string;
  /** The configuration that the form was filled from. */
  config: Config;
}

interface AreaFormLoaderProps<Config extends object> {
  area: ConfigArea<Config>;
  title: string;
  children: (formProps: AreaFormProps<Config>) => ReactNode;
}

/** Reads the configuration once for a form. It stays fixed, so that only the user's edits count as changes. */
export function AreaFormLoader<Config extends object>({
  area,
  title,
  children,
}: AreaFormLoaderProps<Config>) {
  const { t } = useTranslation();
  const support = useAreaSupport(area);
  const [config, setConfig] = useState<Config>();
  const query = useAreaConfig(area, { isEnabled: !config });
  if (!config && !query.isFetching && query.data) setConfig(query.data);

  if (support === 'releaseTooOld') {
    return (
      <SwitchScreen title={title}>
        <EmptyState
          icon={CircleSlash}
          tone="muted"
          title={t('configure.releaseTooOld')}
          detail={t('configure.releaseTooOldDetail')}
        />
      </SwitchScreen>
    );
  }
  if (config) return children({ area, title, config });
  return (
    <SwitchScreen title={title}>
      <QueryContent query={query} skeleton="form">
        {() => <Skeleton variant="form" />}
      </QueryContent>
    </SwitchScreen>
  );
}
