import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { SecretField } from '../../components/form/SecretField';
import { TextField } from '../../components/form/TextField';
import { aaaArea } from '../../lib/config/aaa/area';
import { createUserFormSchema } from '../../lib/config/aaa/formSchemas';
import type { AaaConfig } from '../../lib/config/aaa/schema';
import { getObject, removeObject, setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { ObjectFormProps } from '../configure/ObjectFormProps';
import type { RouteProps } from '../navigation/routeParams';

export function LocalUserFormScreen({ route: { params } }: RouteProps<'LocalUserForm'>) {
  const { t } = useTranslation();
  const title = params.username ?? t('managementAreas.aaa.newUser');
  return (
    <AreaFormLoader area={aaaArea} title={title}>
      {(config) => <UserForm title={title} config={config} objectKey={params.username} />}
    </AreaFormLoader>
  );
}

function UserForm({ title, config, objectKey = '' }: ObjectFormProps<AaaConfig>) {
  const { t } = useTranslation();
  const { roleNames } = config.context;
  const user = getObject(config.users, objectKey);
  const form = useForm({
    resolver: zodResolver(createUserFormSchema(config, user && objectKey)),
    defaultValues: {
      username: objectKey,
      password: '',
      roles: user?.roles ?? roleNames.slice(0, 1),
      privilege: String(user?.privilege ?? 1),
    },
  });
  const { control } = form;
  return (
    <ChangeForm
      area={aaaArea}
      title={title}
      config={config}
      form={form}
      buildDesiredConfig={({ username, ...values }) => setObject(config, 'users', username, values)}
      deletion={
        user && {
          label: t('managementAreas.deleteUser'),
          buildDesiredConfig: () => removeObject(config, 'users', objectKey),
        }
      }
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
    </ChangeForm>
  );
}
