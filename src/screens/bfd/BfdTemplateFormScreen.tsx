import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { bfdArea } from '../../lib/config/bfd/area';
import { createBfdTemplateFormSchema, getTimerFieldValues } from '../../lib/config/bfd/formSchemas';
import type { BfdConfig } from '../../lib/config/bfd/schema';
import { setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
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
      {(formProps) => <TemplateForm {...formProps} editedName={name} />}
    </AreaFormLoader>
  );
}

function TemplateForm({ editedName, ...formProps }: AreaFormProps<BfdConfig> & { editedName?: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createBfdTemplateFormSchema(config, editedName)),
    defaultValues: {
      name: editedName ?? '',
      ...getTimerFieldValues(editedName ? config.templates[editedName] : null),
    },
  });
  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ name, ...timers }) => setObject(config, 'templates', name, timers)}
      section="templates"
      objectKey={editedName}
      deleteLabel={t('routingAreas.bfd.form.deleteTemplate')}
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
    </ObjectForm>
  );
}
