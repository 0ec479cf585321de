import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { setObject } from '../../lib/config/objectChanges';
import { vlanArea } from '../../lib/config/vlan/area';
import { createVlanFormSchema, createVlanSettings, type VlanConfig } from '../../lib/config/vlan/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ObjectForm } from '../configure/ObjectForm';
import type { RouteProps } from '../navigation/routeParams';

export function VlanFormScreen({ route }: RouteProps<'VlanForm'>) {
  const { t } = useTranslation();
  const { vlanId } = route.params;
  const title = vlanId === undefined ? t('vlans.form.newTitle') : t('vlans.objectName', { vlanId });
  return (
    <AreaFormLoader area={vlanArea} title={title}>
      {(formProps) => <VlanForm {...formProps} vlanId={vlanId} />}
    </AreaFormLoader>
  );
}

function VlanForm({ vlanId, ...formProps }: AreaFormProps<VlanConfig> & { vlanId?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const isNew = vlanId === undefined;
  const vlan = isNew ? undefined : config.vlans[vlanId];
  const form = useForm({
    resolver: zodResolver(createVlanFormSchema(config, vlanId)),
    defaultValues: { id: String(vlanId ?? ''), name: vlan?.name ?? '', state: vlan?.state ?? 'active' },
  });
  const states = [...new Set(['active', 'suspended', vlan?.state ?? 'active'] as const)];

  return (
    <ObjectForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) =>
        setObject(config, 'vlans', String(values.id), createVlanSettings(values))
      }
      section="vlans"
      objectKey={vlanId}
      deleteLabel={t('vlans.form.delete')}
    >
      {isNew && (
        <TextField
          control={form.control}
          name="id"
          label={t('vlans.form.id')}
          hint={t('vlans.form.idHint')}
          keyboard="number"
          autoFocus
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label={t('vlans.form.name')}
        hint={t('vlans.form.nameHint')}
        keyboard="name"
        isMono
      />
      <SegmentedField
        control={form.control}
        name="state"
        label={t('vlans.form.state')}
        hint={t('vlans.form.stateHint')}
        options={states.map((state) => ({ value: state, label: t(`vlans.states.${state}`) }))}
      />
    </ObjectForm>
  );
}
