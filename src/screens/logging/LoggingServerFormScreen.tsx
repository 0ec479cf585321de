import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { loggingArea } from '../../lib/config/logging/area';
import { createLoggingServerFormSchema, type LoggingConfig } from '../../lib/config/logging/schema';
import { getObject, removeObject } from '../../lib/config/objectChanges';
import { setServer, suggestVrfName } from '../../lib/config/remoteServers';
import { formatUnmodelledOptions } from '../../lib/config/unmodelledOptions';
import { AreaFormLoader } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { ObjectFormProps } from '../configure/ObjectFormProps';
import { HostField, ServerVrfField } from '../configure/ServerFields';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';
import { SeverityField } from './SeverityField';

export function LoggingServerFormScreen({ route: { params } }: RouteProps<'LoggingServerForm'>) {
  const { t } = useTranslation();
  const title = params.host ?? t('managementAreas.logging.newServer');
  return (
    <AreaFormLoader area={loggingArea} title={title}>
      {(config) => <ServerForm title={title} config={config} objectKey={params.serverKey} />}
    </AreaFormLoader>
  );
}

function ServerForm({ title, config, objectKey = '' }: ObjectFormProps<LoggingConfig>) {
  const { t } = useTranslation();
  const server = getObject(config.servers, objectKey);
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
    <ChangeForm
      area={loggingArea}
      title={title}
      config={config}
      form={form}
      buildDesiredConfig={(values) => setServer(config, values, objectKey)}
      deletion={
        server && {
          label: t('managementAreas.deleteServer'),
          buildDesiredConfig: () => removeObject(config, 'servers', objectKey),
        }
      }
    >
      {!server && <HostField control={form.control} name="host" autoFocus />}
      <ServerVrfField control={form.control} name="vrfName" />
      {hasOwnSeverity && (
        <SeverityField control={form.control} name="severity" label={t('managementAreas.logging.severity')} />
      )}
      <UnmodelledConfig lines={formatUnmodelledOptions(server)} />
    </ChangeForm>
  );
}
