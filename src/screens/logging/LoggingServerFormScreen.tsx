import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { loggingArea } from '../../lib/config/logging/area';
import { createLoggingServerFormSchema, type LoggingConfig } from '../../lib/config/logging/schema';
import { getObject } from '../../lib/config/objectChanges';
import { setServer, suggestVrfName } from '../../lib/config/shared/remoteServers';
import { formatUnmodelledOptions } from '../../lib/config/shared/unmodelledOptions';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { HostField, ServerVrfField } from '../configure/ServerFields';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';
import { SeverityField } from './SeverityField';

export function LoggingServerFormScreen({ route: { params } }: RouteProps<'LoggingServerForm'>) {
  const { t } = useTranslation();
  const title = params.host ?? t('managementAreas.logging.newServer');
  return (
    <AreaFormLoader area={loggingArea} title={title}>
      {(formProps) => <ServerForm {...formProps} serverKey={params.serverKey} />}
    </AreaFormLoader>
  );
}

function ServerForm({ serverKey = '', ...formProps }: AreaFormProps<LoggingConfig> & { serverKey?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const server = getObject(config.servers, serverKey);
  const hasOwnSeverity = config.settings.serverSeverity === null;
  const form = useForm({
    resolver: zodResolver(createLoggingServerFormSchema(config, server)),
    defaultValues: {
      host: server?.host ?? '',
      vrfName: server?.vrfName ?? suggestVrfName(config.servers),
      severity: hasOwnSeverity ? (server?.severity ?? 'notifications') : null,
    },
  });
  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setServer(config, values, serverKey)}
      section="servers"
      objectKey={serverKey}
      deleteLabel={t('managementAreas.deleteServer')}
    >
      {!server && <HostField control={form.control} name="host" autoFocus />}
      <ServerVrfField control={form.control} name="vrfName" />
      {hasOwnSeverity && (
        <SeverityField control={form.control} name="severity" label={t('managementAreas.logging.severity')} />
      )}
      <UnmodelledConfig lines={formatUnmodelledOptions(server)} />
    </ObjectForm>
  );
}
