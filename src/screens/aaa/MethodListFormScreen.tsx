import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { aaaArea } from '../../lib/config/aaa/area';
import { createMethodListFormSchema } from '../../lib/config/aaa/formSchemas';
import { listBuiltInGroupNames } from '../../lib/config/aaa/references';
import {
  type AaaConfig,
  DEFAULT_LIST_NAME,
  formatGroupMethod,
  LOCAL_METHOD,
} from '../../lib/config/aaa/schema';
import { getObject, removeObject, setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { ObjectFormProps } from '../configure/ObjectFormProps';
import type { RouteProps } from '../navigation/routeParams';
import { formatMethod } from './formatMethod';

const MAX_METHOD_COUNT = 4;

export function MethodListFormScreen({ route }: RouteProps<'MethodListForm'>) {
  const { t } = useTranslation();
  const { name } = route.params;
  const title = name ? t('managementAreas.aaa.listTitle', { name }) : t('managementAreas.aaa.newList');
  return (
    <AreaFormLoader area={aaaArea} title={title}>
      {(config) => <MethodListForm title={title} config={config} objectKey={name} />}
    </AreaFormLoader>
  );
}

function MethodListForm({ title, config, objectKey }: ObjectFormProps<AaaConfig>) {
  const { t } = useTranslation();
  const listName = objectKey ?? '';
  const currentMethods = getObject(config.methodLists, listName);
  const initialMethods = currentMethods ?? [LOCAL_METHOD];
  const form = useForm({
    resolver: zodResolver(createMethodListFormSchema(config, objectKey)),
    defaultValues: {
      name: listName,
      methods: Array.from(
        { length: Math.max(MAX_METHOD_COUNT, initialMethods.length) },
        (_, index) => initialMethods[index] ?? null,
      ),
    },
  });
  const methods = useWatch({ control: form.control, name: 'methods' });
  const visibleCount = methods.findLastIndex((method) => method !== null) + 2;
  const groupNames = [...Object.keys(config.groups), ...listBuiltInGroupNames(config)];
  // Other methods, such as `none`, stay available only to a list that already has them.
  const options = [...new Set([...groupNames.map(formatGroupMethod), LOCAL_METHOD, ...initialMethods])].map(
    (value) => ({ value, label: formatMethod(value) }),
  );

  return (
    <ChangeForm
      area={aaaArea}
      title={title}
      config={config}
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
      {!objectKey && (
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
      {methods.slice(0, visibleCount).map((_, index) => (
        <SelectField
          key={index}
          control={form.control}
          name={`methods.${index}`}
          label={t('managementAreas.aaa.methodPosition', { position: index + 1 })}
          options={options}
          noneValue={index === 0 ? undefined : null}
        />
      ))}
      <Footnote text={t('managementAreas.aaa.methodsFootnote')} />
    </ChangeForm>
  );
}
