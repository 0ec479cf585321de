import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/form/SegmentedField';
import { multicastArea } from '../../lib/config/multicast/area';
import {
  createSsmFormSchema,
  type MulticastConfig,
  setSsmRange,
  SSM_MODES,
} from '../../lib/config/multicast/schema';
import { getObject } from '../../lib/config/objectChanges';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { RouteProps } from '../navigation/routeParams';
import { GroupsField } from './GroupsField';

export function SsmRangeFormScreen({ route }: RouteProps<'SsmRangeForm'>) {
  const { t } = useTranslation();
  return (
    <AreaFormLoader area={multicastArea} title={t('fabricAreas.multicast.ssmRange')}>
      {(formProps) => <SsmRangeForm {...formProps} vrfName={route.params.vrfName} />}
    </AreaFormLoader>
  );
}

function SsmRangeForm({ vrfName, ...formProps }: AreaFormProps<MulticastConfig> & { vrfName: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const range = getObject(config.ssmRanges, vrfName);
  const form = useForm({
    resolver: zodResolver(createSsmFormSchema(config)),
    defaultValues: {
      mode: range?.mode ?? config.context.defaultSsmMode,
      groups: range?.groups?.replaceAll(' ', ', ') ?? '',
    },
  });
  const mode = useWatch({ control: form.control, name: 'mode' });

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setSsmRange(config, vrfName, values)}
    >
      <SegmentedField
        control={form.control}
        name="mode"
        label={t('fabricAreas.multicast.form.ssmMode', { vrfName })}
        hint={t('fabricAreas.multicast.form.ssmModeHint')}
        options={SSM_MODES.map((value) => ({ value, label: t(`fabricAreas.multicast.ssmModes.${value}`) }))}
      />
      {mode === 'custom' && (
        <GroupsField
          control={form.control}
          name="groups"
          context={config.context}
          hint={t(`fabricAreas.multicast.form.ssmGroupsHint.${config.context.groupSyntax}`)}
        />
      )}
    </ChangeForm>
  );
}
