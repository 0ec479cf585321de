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
import { ObjectForm, ObjectFormLoader, type LoadedFormProps } from '../configure/ObjectForm';
import { HostField } from '../configure/ServerFields';
import type { RouteProps } from '../navigation/routeParams';
import { ProtocolField } from './ProtocolField';

export function AaaServerFormScreen({ route: { params } }: RouteProps<'AaaServerForm'>) {
  const { t } = useTranslation();
  const title = params.name ?? t('managementAreas.aaa.newServer');
  return <ObjectFormLoader area={aaaArea} title={title} objectKey={params.serverKey} Form={ServerForm} />;
}

function ServerForm(props: LoadedFormProps<AaaConfig>) {
  const { config, objectKey = '' } = props;
  const { t } = useTranslation();
  const { hasServerNames } = config.context;
  const server = getObject(config.servers, objectKey);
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
      {...props}
      form={form}
      buildDesiredConfig={(values) => setObject(config, 'servers', getServerKey(values), values)}
      section="servers"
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
