import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { SecretField } from '../../components/form/SecretField';
import { TextField } from '../../components/form/TextField';
import { aaaArea } from '../../lib/config/aaa/area';
import { createUserFormSchema } from '../../lib/config/aaa/formSchemas';
import type { AaaConfig } from '../../lib/config/aaa/schema';
import { getObject, setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import type { RouteProps } from '../navigation/routeParams';

export function LocalUserFormScreen({ route: { params } }: RouteProps<'LocalUserForm'>) {
  const { t } = useTranslation();
  const title = params.username ?? t('managementAreas.aaa.newUser');
  return (
    <AreaFormLoader area={aaaArea} title={title}>
      {(formProps) => <UserForm {...formProps} editedUsername={params.username} />}
    </AreaFormLoader>
  );
}

function UserForm({
  editedUsername = '',
  ...formProps
}: AreaFormProps<AaaConfig> & { editedUsername?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const { roleNames } = config.context;
  const user = getObject(config.users, editedUsername);
  const form = useForm({
    resolver: zodResolver(createUserFormSchema(config, user && editedUsername)),
    defaultValues: {
      username: editedUsername,
      password: '',
      roles: user?.roles ?? roleNames.slice(0, 1),
      privilege: String(user?.privilege ?? 1),
    },
  });
  const { control } = form;
  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ username, ...values }) => setObject(config, 'users', username, values)}
      section="users"
      objectKey={editedUsername}
      deleteLabel={t('managementAreas.deleteUser')}
    >
      {!user && (
        <TextField
          control={control}
          name="username"
          label={t('managementAreas.username')}
          keyboard="name"
          autoFocus
        />
      )}
      <SecretField
        control={control}
        name="password"
        label={user ? t('managementAreas.aaa.newPassword') : t('managementAreas.aaa.password')}
        hint={user?.password ? t('managementAreas.keepSecretHint') : t('managementAreas.aaa.passwordHint')}
      />
      {roleNames.length > 0 ? (
        <MultiSelectField
          control={control}
          name="roles"
          label={t('managementAreas.aaa.roles')}
          hint={t('managementAreas.aaa.rolesHint')}
          options={roleNames.map((value) => ({ value, label: value }))}
        />
      ) : (
        <TextField
          control={control}
          name="privilege"
          label={t('managementAreas.aaa.privilege')}
          hint={t('managementAreas.aaa.privilegeHint')}
          keyboard="number"
        />
      )}
    </ObjectForm>
  );
}
