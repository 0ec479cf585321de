import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { SelectField } from '../../components/form/SelectField';
import { privateVlanArea } from '../../lib/config/pvlan/area';
import {
  applyPrivateVlanForm,
  listUnavailableVlanIds,
  listVlanIdsOfType,
  type PrivateVlanConfig,
  privateVlanFormSchema,
  removePrivateVlan,
} from '../../lib/config/pvlan/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { useVlanOptions } from '../configure/pickerOptions';
import type { RouteProps } from '../navigation/routeParams';

export function PrivateVlanFormScreen({ route }: RouteProps<'PrivateVlanForm'>) {
  const { t } = useTranslation();
  const { vlanId } = route.params;
  const title = vlanId ? t('layer2Areas.pvlan.form.title', { vlanId }) : t('layer2Areas.pvlan.form.newTitle');
  return (
    <AreaFormLoader area={privateVlanArea} title={title}>
      {(formProps) => <PrivateVlanForm {...formProps} vlanId={vlanId} />}
    </AreaFormLoader>
  );
}

function PrivateVlanForm({ vlanId, ...formProps }: AreaFormProps<PrivateVlanConfig> & { vlanId?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const isNew = vlanId === undefined;
  const secondaryVlanIds = isNew ? [] : (config.vlans[vlanId]?.secondaryVlanIds ?? []);
  const form = useForm({
    resolver: zodResolver(privateVlanFormSchema),
    defaultValues: {
      primaryVlanId: vlanId ?? null,
      isolatedVlanId: listVlanIdsOfType(config, 'isolated', secondaryVlanIds)[0] ?? null,
      communityVlanIds: listVlanIdsOfType(config, 'community', secondaryVlanIds),
    },
  });
  const unavailableIds = listUnavailableVlanIds(config, vlanId);
  const options = useVlanOptions().filter(({ value }) => !unavailableIds.includes(value));

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => applyPrivateVlanForm(config, values)}
      deletion={
        !isNew && {
          label: t('layer2Areas.pvlan.form.delete'),
          buildDesiredConfig: () => removePrivateVlan(config, vlanId),
        }
      }
    >
      {isNew && (
        <SelectField
          control={form.control}
          name="primaryVlanId"
          label={t('layer2Areas.pvlan.form.primaryVlan')}
          hint={t('layer2Areas.pvlan.form.primaryHint')}
          options={options}
        />
      )}
      <SelectField
        control={form.control}
        name="isolatedVlanId"
        label={t('layer2Areas.pvlan.form.isolatedVlan')}
        hint={t('layer2Areas.pvlan.form.isolatedHint')}
        options={options}
        noneValue={null}
      />
      <MultiSelectField
        control={form.control}
        name="communityVlanIds"
        label={t('layer2Areas.pvlan.form.communityVlans')}
        hint={t('layer2Areas.pvlan.form.communityHint')}
        options={options}
      />
    </ChangeForm>
  );
}
