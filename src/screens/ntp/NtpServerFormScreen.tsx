import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/SwitchField';
import { ntpArea } from '../../lib/config/ntp/area';
import { createNtpServerFormSchema, type NtpConfig } from '../../lib/config/ntp/schema';
import { getObject } from '../../lib/config/objectChanges';
import { setServer, suggestVrfName } from '../../lib/config/shared/remoteServers';
import { formatUnmodelledOptions } from '../../lib/config/shared/unmodelledOptions';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { HostField, ServerVrfField } from '../configure/ServerFields';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';

export function NtpServerFormScreen({ route: { params } }: RouteProps<'NtpServerForm'>) {
  const { t } = useTranslation();
  const title = params.host ?? t('managementAreas.ntp.newServer');
  return (
    <AreaFormLoader area={ntpArea} title={title}>
      {(formProps) => <ServerForm {...formProps} serverKey={params.serverKey} />}
    </AreaFormLoader>
  );
}

function ServerForm({ serverKey = '', ...formProps }: AreaFormProps<NtpConfig> & { serverKey?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const server = getObject(config.servers, serverKey);
  const form = useForm({
    resolver: zodResolver(createNtpServerFormSchema(config, server)),
    defaultValues: server ?? { host: '', vrfName: suggestVrfName(config.servers), isPreferred: false },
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
      <SwitchField
        control={form.control}
        name="isPreferred"
        label={t('managementAreas.ntp.preferred')}
        hint={t('managementAreas.ntp.preferredHint')}
      />
      <UnmodelledConfig lines={formatUnmodelledOptions(server)} />
    </ObjectForm>
  );
}
