import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { spanArea } from '../../lib/config/span/area';
import {
  applySessionForm,
  createSessionFormSchema,
  createSessionFormValues,
} from '../../lib/config/span/formSchema';
import type { SpanConfig } from '../../lib/config/span/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import { PortsField } from '../configure/PortsField';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';
import { ErspanFields, SourceFields } from './SessionFields';
import { useRemoteVlanOptions } from './useRemoteVlanOptions';

export function SpanSessionFormScreen({ route }: RouteProps<'SpanSessionForm'>) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const title = sessionId
    ? t('layer2Areas.span.objectName', { sessionId })
    : t('layer2Areas.span.form.newTitle');
  return (
    <AreaFormLoader area={spanArea} title={title}>
      {(formProps) => <SessionForm {...formProps} sessionId={sessionId} />}
    </AreaFormLoader>
  );
}

function SessionForm({ sessionId, ...formProps }: AreaFormProps<SpanConfig> & { sessionId?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const remoteVlanOptions = useRemoteVlanOptions();
  const { context } = config;
  const isNew = sessionId === undefined;
  const defaultValues = createSessionFormValues(config, sessionId);
  const form = useForm({
    resolver: zodResolver(createSessionFormSchema(config, sessionId)),
    defaultValues,
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const typeOptions = context.sessionTypes.map((value) => ({
    value,
    label: t(`layer2Areas.span.types.${value}`),
    detail: t(`layer2Areas.span.typeDetails.${value}`),
  }));

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => applySessionForm(config, values)}
      section="sessions"
      objectKey={sessionId}
      deleteLabel={t('layer2Areas.span.form.delete')}
    >
      {isNew && (
        <FieldRow weights={[3, 1]}>
          <SelectField
            control={control}
            name="type"
            label={t('layer2Areas.span.form.type')}
            options={typeOptions}
          />
          <TextField
            control={control}
            name="sessionId"
            label={t('layer2Areas.span.form.sessionId')}
            keyboard="number"
          />
        </FieldRow>
      )}
      {type !== 'rspanDestination' && (
        <SourceFields control={control} hasMixedDirections={defaultValues.sources.direction === 'mixed'} />
      )}
      {(type === 'rspanSource' || type === 'rspanDestination') && (
        <SelectField
          control={control}
          name="remoteVlanId"
          label={t('layer2Areas.span.form.remoteVlan')}
          hint={t('layer2Areas.span.form.remoteVlanHint')}
          options={remoteVlanOptions}
        />
      )}
      {(type === 'local' || type === 'rspanDestination') && (
        <PortsField
          control={control}
          name="destinationPortNames"
          label={t('layer2Areas.span.form.destinationPorts')}
          hint={t('layer2Areas.span.form.destinationHint')}
          interfaceNames={context.switchportNames}
        />
      )}
      {type === 'erspanSource' && <ErspanFields control={control} />}
      {context.canDisableSessions && (
        <SwitchField
          control={control}
          name="isEnabled"
          label={t('layer2Areas.span.form.isEnabled')}
          hint={t('layer2Areas.span.form.isEnabledHint')}
        />
      )}
      {!isNew && <UnmodelledConfig lines={context.unmodelledLines[sessionId] ?? []} />}
    </ObjectForm>
  );
}
