import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { TextField } from '../../components/form/TextField';
import { aaaArea } from '../../lib/config/aaa/area';
import { createGroupFormSchema } from '../../lib/config/aaa/formSchemas';
import type { AaaConfig } from '../../lib/config/aaa/schema';
import { getObject, setObject } from '../../lib/config/objectChanges';
import { suggestVrfName } from '../../lib/config/shared/remoteServers';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { ServerVrfField, SourceInterfaceField } from '../configure/ServerFields';
import type { RouteProps } from '../navigation/routeParams';
import { ProtocolField } from './ProtocolField';

export function ServerGroupFormScreen({ route: { params } }: RouteProps<'ServerGroupForm'>) {
  const { t } = useTranslation();
  const title = params.name ?? t('managementAreas.aaa.newGroup');
  return (
    <AreaFormLoader area={aaaArea} title={title}>
      {(formProps) => <GroupForm {...formProps} editedName={params.name} />}
    </AreaFormLoader>
  );
}

function GroupForm({ editedName = '', ...formProps }: AreaFormProps<AaaConfig> & { editedName?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const group = getObject(config.groups, editedName);
  const servers = Object.values(config.servers);
  const protocols = [...new Set(servers.map((server) => server.protocol))];
  const form = useForm({
    resolver: zodResolver(createGroupFormSchema(config, group && editedName)),
    defaultValues: {
      name: editedName,
      protocol: group?.protocol ?? protocols[0],
      members: { tacacs: [], radius: [], ...(group && { [group.protocol]: group.serverNames }) },
      vrfName: group?.vrfName ?? suggestVrfName(config.groups),
      sourceInterface: group?.sourceInterface ?? null,
    },
  });
  const { control } = form;
  const protocol = useWatch({ control, name: 'protocol' });
  const serverOptions = servers
    .filter((server) => server.protocol === protocol)
    .map(({ name, host }) => ({ value: name, label: name, detail: host === name ? null : host }));
  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ name, ...values }) => setObject(config, 'groups', name, values)}
      section="groups"
      objectKey={editedName}
      deleteLabel={t('managementAreas.aaa.deleteGroup')}
    >
      {!group && (
        <TextField control={control} name="name" label={t('common.name')} keyboard="name" isMono autoFocus />
      )}
      {!group && protocols.length > 1 && <ProtocolField control={control} name="protocol" />}
      <MultiSelectField
        key={protocol}
        control={control}
        name={`members.${protocol}`}
        label={t('managementAreas.servers')}
        hint={t('managementAreas.aaa.membersHint')}
        options={serverOptions}
        isMono
      />
      <ServerVrfField control={control} name="vrfName" />
      <SourceInterfaceField control={control} name="sourceInterface" />
    </ObjectForm>
  );
}
