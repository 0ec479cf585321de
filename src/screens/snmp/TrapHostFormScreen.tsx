import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SecretField } from '../../components/form/SecretField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { getObject, setObject } from '../../lib/config/objectChanges';
import { suggestVrfName } from '../../lib/config/shared/remoteServers';
import { formatUnmodelledOptions } from '../../lib/config/shared/unmodelledOptions';
import { snmpArea } from '../../lib/config/snmp/area';
import { createTrapHostFormSchema } from '../../lib/config/snmp/formSchemas';
import {
  DEFAULT_TRAP_PORT,
  SECURITY_LEVELS,
  SNMP_VERSIONS,
  type SnmpConfig,
} from '../../lib/config/snmp/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { HostField, ServerVrfField } from '../configure/ServerFields';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';

export function TrapHostFormScreen({ route: { params } }: RouteProps<'TrapHostForm'>) {
  const { t } = useTranslation();
  const title = params.host ?? t('managementAreas.snmp.newHost');
  return (
    <AreaFormLoader area={snmpArea} title={title}>
      {(formProps) => <HostForm {...formProps} editedHost={params.host} />}
    </AreaFormLoader>
  );
}

function HostForm({ editedHost = '', ...formProps }: AreaFormProps<SnmpConfig> & { editedHost?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const trapHost = getObject(config.hosts, editedHost);
  const form = useForm({
    resolver: zodResolver(createTrapHostFormSchema(config, trapHost && editedHost)),
    defaultValues: {
      host: editedHost,
      port: String(trapHost?.port ?? DEFAULT_TRAP_PORT),
      vrfName: trapHost?.vrfName ?? suggestVrfName(config.hosts),
      version: trapHost?.version ?? '2c',
      community: '',
      username: trapHost?.user?.username ?? '',
      securityLevel: trapHost?.user?.securityLevel ?? 'priv',
      usesInforms: trapHost?.usesInforms ?? false,
    },
  });
  const { control } = form;
  const version = useWatch({ control, name: 'version' });
  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ host, ...values }) =>
        setObject(config, 'hosts', host, { ...trapHost, ...values })
      }
      section="hosts"
      objectKey={editedHost}
      deleteLabel={t('managementAreas.snmp.deleteHost')}
    >
      {!trapHost && <HostField control={control} name="host" autoFocus />}
      <SegmentedField
        control={control}
        name="version"
        label={t('managementAreas.snmp.version')}
        options={SNMP_VERSIONS.map((value) => ({
          value,
          label: t('managementAreas.snmp.versionLabel', { version: value }),
        }))}
      />
      {version === '3' ? (
        <>
          <TextField
            control={control}
            name="username"
            label={t('managementAreas.username')}
            keyboard="name"
          />
          <SelectField
            control={control}
            name="securityLevel"
            label={t('managementAreas.snmp.securityLevel')}
            options={SECURITY_LEVELS.map((value) => ({
              value,
              label: t(`managementAreas.snmp.securityLevels.${value}`),
            }))}
          />
        </>
      ) : (
        <SecretField
          control={control}
          name="community"
          label={t('managementAreas.snmp.communityString')}
          hint={
            trapHost?.community
              ? t('managementAreas.keepSecretHint')
              : t('managementAreas.snmp.communityStringHint')
          }
        />
      )}
      <ServerVrfField control={control} name="vrfName" />
      <TextField control={control} name="port" label={t('managementAreas.port')} keyboard="number" />
      {version !== '1' && (
        <SwitchField
          control={control}
          name="usesInforms"
          label={t('managementAreas.snmp.informs')}
          hint={
            version === '3'
              ? t('managementAreas.snmp.informsEngineHint')
              : t('managementAreas.snmp.informsHint')
          }
        />
      )}
      <UnmodelledConfig lines={formatUnmodelledOptions(trapHost)} />
    </ObjectForm>
  );
}
