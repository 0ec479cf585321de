import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { bfdArea } from '../../lib/config/bfd/area';
import { createBfdTemplateFormSchema, getTimerFieldValues } from '../../lib/config/bfd/formSchemas';
import type { BfdConfig } from '../../lib/config/bfd/schema';
import { removeObject, setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { ObjectFormProps } from '../configure/ObjectFormProps';
import type { RouteProps } from '../navigation/routeParams';
import { BfdTimerFields, TIMER_FIELD_NAMES } from './BfdTimerFields';

export function BfdTemplateFormScreen({ route }: RouteProps<'BfdTemplateForm'>) {
  const { t } = useTranslation();
  const { name } = route.params;
  const title = name
    ? t('routingAreas.bfd.templateName', { name })
    : t('routingAreas.bfd.form.newTemplateTitle');
  return (
    <AreaFormLoader area={bfdArea} title={title}>
      {(config) => <TemplateForm title={title} config={config} objectKey={name} />}
    </AreaFormLoader>
  );
}

function TemplateForm({ title, config, objectKey: editedName }: ObjectFormProps<BfdConfig>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createBfdTemplateFormSchema(config, editedName)),
    defaultValues: {
      name: editedName ?? '',
      ...getTimerFieldValues(editedName ? config.templates[editedName] : null),
    },
  });
  return (
    <ChangeForm
      area={bfdArea}
      title={title}
      config={config}
      form={form}
      buildDesiredConfig={({ name, ...timers }) => setObject(config, 'templates', name, timers)}
      deletion={
        editedName !== undefined && {
          label: t('routingAreas.bfd.form.deleteTemplate'),
          buildDesiredConfig: () => removeObject(config, 'templates', editedName),
        }
      }
    >
      {!editedName && (
        <TextField
          control={form.control}
          name="name"
          label={t('common.name')}
          keyboard="name"
          isMono
          autoFocus
        />
      )}
      <BfdTimerFields control={form.control} names={TIMER_FIELD_NAMES} />
    </ChangeForm>
  );
}
