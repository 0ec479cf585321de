import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { SecretField } from '../../components/form/SecretField';
import { TextField } from '../../components/form/TextField';
import { aaaArea } from '../../lib/config/aaa/area';
import { createAaaServerFormSchema } from '../../lib/config/aaa/formSchemas';
import { type AaaConfig, getServerKey, STANDARD_PORTS } from '../../lib/config/aaa/schema';
import { getObject, setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { HostField } from '../configure/ServerFields';
import type { RouteProps } from '../navigation/routeParams';
import { ProtocolField } from './ProtocolField';

export function AaaServerFormScreen({ route: { params } }: RouteProps<'AaaServerForm'>) {
  const { t } = useTranslation();
  const title = params.name ?? t('managementAreas.aaa.newServer');
  return (
    <AreaFormLoader area={aaaArea} title={title}>
      {(formProps) => <ServerForm {...formProps} serverKey={params.serverKey} />}
    </AreaFormLoader>
  );
}

function ServerForm({ serverKey = '', ...formProps }: AreaFormProps<AaaConfig> & { serverKey?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const { hasServerNames } = config.context;
  const server = getObject(config.servers, serverKey);
  const form = useForm({
    resolver: zodResolver(createAaaServerFormSchema(config, server)),
    defaultValues: {
      protocol: server?.protocol ?? 'tacacs',
      name: server?.name ?? '',
      host: server?.host ?? '',
      key: '',
      port: String(server?.port ?? ''),
      accountingPort: String(server?.accountingPort ?? ''),
      timeoutSeconds: String(server?.timeoutSeconds ?? ''),
    },
  });
  const { control } = form;
  const protocol = useWatch({ control, name: 'protocol' });
  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setObject(config, 'servers', getServerKey(values), values)}
      section="servers"
      objectKey={serverKey}
      deleteLabel={t('managementAreas.deleteServer')}
    >
      {!server && <ProtocolField control={control} name="protocol" />}
      {!server && hasServerNames && (
        <TextField control={control} name="name" label={t('common.name')} keyboard="name" isMono />
      )}
      {(!server || hasServerNames) && <HostField control={control} name="host" />}
      <SecretField
        control={control}
        name="key"
        label={t('managementAreas.aaa.key')}
        hint={server?.key ? t('managementAreas.keepSecretHint') : t('managementAreas.aaa.keyHint')}
      />
      <FieldRow>
        <TextField
          control={control}
          name="port"
          label={t('managementAreas.port')}
          placeholder={String(STANDARD_PORTS[protocol])}
          keyboard="number"
        />
        {protocol === 'radius' && (
          <TextField
            control={control}
            name="accountingPort"
            label={t('managementAreas.aaa.accountingPort')}
            placeholder={String(STANDARD_PORTS.accounting)}
            keyboard="number"
          />
        )}
      </FieldRow>
      <TextField
        control={control}
        name="timeoutSeconds"
        label={t('managementAreas.aaa.timeout')}
        hint={t('managementAreas.aaa.timeoutHint')}
        keyboard="number"
      />
    </ObjectForm>
  );
}
