import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { aaaArea } from '../../lib/config/aaa/area';
import { createMethodListFormSchema } from '../../lib/config/aaa/formSchemas';
import { listBuiltInGroupNames } from '../../lib/config/aaa/references';
import {
  type AaaConfig,
  DEFAULT_LIST_NAME,
  formatGroupMethod,
  hasLocalFallback,
  LOCAL_METHOD,
} from '../../lib/config/aaa/schema';
import { getObject, removeObject, setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { RouteProps } from '../navigation/routeParams';
import { formatMethod } from './formatMethod';

export function MethodListFormScreen({ route }: RouteProps<'MethodListForm'>) {
  const { t } = useTranslation();
  const { name } = route.params;
  const title = name ? t('managementAreas.aaa.listTitle', { name }) : t('managementAreas.aaa.newList');
  return (
    <AreaFormLoader area={aaaArea} title={title}>
      {(formProps) => <MethodListForm {...formProps} editedName={name} />}
    </AreaFormLoader>
  );
}

function MethodListForm({ editedName, ...formProps }: AreaFormProps<AaaConfig> & { editedName?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const listName = editedName ?? '';
  const currentMethods = getObject(config.methodLists, listName);
  const initialMethods = currentMethods ?? [LOCAL_METHOD];
  const hasFallback = initialMethods.at(-1) === LOCAL_METHOD;
  const leadingMethods = hasFallback ? initialMethods.slice(0, -1) : initialMethods;
  const form = useForm({
    resolver: zodResolver(createMethodListFormSchema(config, editedName)),
    defaultValues: { name: listName, leadingMethods, hasFallback },
  });
  const selectedMethods = useWatch({ control: form.control, name: 'leadingMethods' });
  const groupNames = [...Object.keys(config.groups), ...listBuiltInGroupNames(config)];
  // Other methods, such as `none`, stay available only to a list that already has them.
  const options = [...new Set([...groupNames.map(formatGroupMethod), ...leadingMethods])].map((value) => ({
    value,
    label: formatMethod(value),
  }));

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setObject(config, 'methodLists', values.name, values.methods)}
      deletion={
        currentMethods &&
        listName !== DEFAULT_LIST_NAME && {
          label: t('managementAreas.aaa.deleteList'),
          buildDesiredConfig: () => removeObject(config, 'methodLists', listName),
        }
      }
    >
      {!editedName && (
        <TextField
          control={form.control}
          name="name"
          label={t('common.name')}
          hint={t('managementAreas.aaa.listNameHint')}
          keyboard="name"
          isMono
          autoFocus
        />
      )}
      <MultiSelectField
        control={form.control}
        name="leadingMethods"
        label={t('managementAreas.aaa.leadingMethods')}
        hint={
          options.length > 0
            ? t('managementAreas.aaa.membersHint')
            : t('managementAreas.aaa.groupNeedsServer')
        }
        placeholder={t('managementAreas.aaa.noGroups')}
        options={options}
        isDisabled={options.length === 0}
      />
      {!hasLocalFallback(selectedMethods) && (
        <SwitchField
          control={form.control}
          name="hasFallback"
          label={t('managementAreas.aaa.fallback')}
          hint={t('managementAreas.aaa.fallbackHint')}
        />
      )}
      <Footnote text={t('managementAreas.aaa.methodsFootnote')} />
    </ChangeForm>
  );
}
