import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';
import { getObject } from '../../lib/config/objectChanges';
import { routeMapArea } from '../../lib/config/routemap/area';
import { createRouteMapFormSchema, getRouteMapFormValues } from '../../lib/config/routemap/formSchema';
import { removeRouteMapEntry, type RouteMapConfig, setRouteMapEntry } from '../../lib/config/routemap/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';
import { PolicyActionField } from '../routingPolicy/PolicyActionField';
import { formatEntryTitle } from '../routingPolicy/policySummaries';
import { ClauseFields } from './ClauseFields';

export function RouteMapEntryFormScreen({ route }: RouteProps<'RouteMapEntryForm'>) {
  const { t } = useTranslation();
  const { name, sequence } = route.params;
  const title = name ? formatEntryTitle(name, sequence) : t('routingAreas.routeMap.form.newTitle');
  return (
    <AreaFormLoader area={routeMapArea} title={title}>
      {(formProps) => <EntryForm {...formProps} name={name} sequence={sequence} />}
    </AreaFormLoader>
  );
}

function EntryForm({
  name,
  sequence,
  ...formProps
}: AreaFormProps<RouteMapConfig> & { name?: string; sequence?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const routeMap = name ? getObject(config.routeMaps, name) : undefined;
  const isEdit = routeMap !== undefined && sequence !== undefined;
  const entry = isEdit ? routeMap.entries[sequence] : undefined;
  const form = useForm({
    resolver: zodResolver(createRouteMapFormSchema(config, routeMap, sequence)),
    defaultValues: getRouteMapFormValues(routeMap, sequence),
  });
  const { control } = form;

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setRouteMapEntry(config, values)}
      deletion={
        isEdit && {
          label: t('routingAreas.policy.deleteEntry'),
          buildDesiredConfig: () => removeRouteMapEntry(config, routeMap, sequence),
        }
      }
    >
      {!routeMap && (
        <TextField control={control} name="name" label={t('common.name')} keyboard="name" isMono autoFocus />
      )}
      <FieldRow weights={[1, 2]}>
        {!isEdit && (
          <TextField
            control={control}
            name="sequence"
            label={t('routingAreas.policy.sequence')}
            keyboard="number"
          />
        )}
        <PolicyActionField control={control} name="action" />
      </FieldRow>
      <TextField
        control={control}
        name="description"
        label={t('common.description')}
        placeholder={t('routingAreas.optional')}
        keyboard="name"
      />
      <ClauseFields control={control} readOnlyClauseIds={entry?.readOnlyClauseIds ?? []} />
      <UnmodelledConfig lines={entry?.unmodelledLines ?? []} />
    </ChangeForm>
  );
}
