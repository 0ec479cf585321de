import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SecretField } from '../../components/form/SecretField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import type { Option } from '../../components/option';
import { getObject, setObject } from '../../lib/config/objectChanges';
import { formatUnmodelledOptions } from '../../lib/config/shared/unmodelledOptions';
import { snmpArea } from '../../lib/config/snmp/area';
import { createSnmpUserFormSchema } from '../../lib/config/snmp/formSchemas';
import { AUTH_ALGORITHMS, type SnmpConfig } from '../../lib/config/snmp/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';

function createAlgorithmOptions(algorithms: string[]): Option[] {
  return algorithms.map((value) => ({ value, label: value.toUpperCase() }));
}

/** An algorithm that the form does not offer, such as DES, gives way to the first one that it does. */
function selectAlgorithm(algorithms: string[], currentAlgorithm: string | null | undefined): string | null {
  return algorithms.find((algorithm) => algorithm === currentAlgorithm) ?? algorithms[0] ?? null;
}

export function SnmpUserFormScreen({ route: { params } }: RouteProps<'SnmpUserForm'>) {
  const { t } = useTranslation();
  const title = params.username ?? t('managementAreas.snmp.newUser');
  return (
    <AreaFormLoader area={snmpArea} title={title}>
      {(formProps) => <UserForm {...formProps} editedUsername={params.username} />}
    </AreaFormLoader>
  );
}

function UserForm({
  editedUsername = '',
  ...formProps
}: AreaFormProps<SnmpConfig> & { editedUsername?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const { groups, privacyAlgorithms } = config.context;
  const user = getObject(config.users, editedUsername);
  const authAlgorithm = user?.authAlgorithm ?? 'sha';
  const form = useForm({
    resolver: zodResolver(createSnmpUserFormSchema(config, user && editedUsername)),
    defaultValues: {
      username: editedUsername,
      groupName: user ? user.groupName : (groups[0]?.name ?? null),
      authAlgorithm,
      authPassword: '',
      privacyAlgorithm:
        user?.privacyAlgorithm === null ? null : selectAlgorithm(privacyAlgorithms, user?.privacyAlgorithm),
      privacyPassword: '',
    },
  });
  const { control } = form;
  const privacyAlgorithm = useWatch({ control, name: 'privacyAlgorithm' });
  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ username, ...values }) =>
        setObject(config, 'users', username, { ...user, ...values })
      }
      section="users"
      objectKey={editedUsername}
      deleteLabel={t('managementAreas.deleteUser')}
    >
      {!user && (
        <>
          <TextField
            control={control}
            name="username"
            label={t('managementAreas.username')}
            keyboard="name"
            autoFocus
          />
          <SelectField
            control={control}
            name="groupName"
            label={t('managementAreas.snmp.group')}
            hint={t('managementAreas.snmp.groupHint')}
            options={groups.map(({ name, isMissing }) => ({
              value: name,
              label: name,
              detail: isMissing ? t('managementAreas.snmp.newGroupDetail') : null,
            }))}
          />
        </>
      )}
      <SegmentedField
        control={control}
        name="authAlgorithm"
        label={t('managementAreas.snmp.authAlgorithm')}
        options={createAlgorithmOptions([...new Set([...AUTH_ALGORITHMS, authAlgorithm])])}
      />
      <SecretField
        control={control}
        name="authPassword"
        label={t('managementAreas.snmp.authPassword')}
        hint={user ? t('managementAreas.snmp.passwordAgainHint') : t('managementAreas.snmp.passwordHint')}
      />
      <SelectField
        control={control}
        name="privacyAlgorithm"
        label={t('managementAreas.snmp.privacyAlgorithm')}
        options={createAlgorithmOptions(privacyAlgorithms)}
        noneValue={null}
      />
      {privacyAlgorithm && (
        <SecretField
          control={control}
          name="privacyPassword"
          label={t('managementAreas.snmp.privacyPassword')}
          hint={t('managementAreas.snmp.passwordHint')}
        />
      )}
      <UnmodelledConfig lines={formatUnmodelledOptions(user)} />
    </ObjectForm>
  );
}
