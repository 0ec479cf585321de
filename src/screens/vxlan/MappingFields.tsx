import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { listVniMappings, type VxlanConfig } from '../../lib/config/vxlan/schema';
import { useVlanOptions } from '../configure/pickerOptions';

const DEFAULT_VLAN_ID = 1;

interface MappingFieldsProps {
  config: VxlanConfig;
  /** Absent for a new VNI. */
  mapping?: { vlanId: number | null } | null;
  excludedVlanIds?: number[];
  vlanHint?: string;
}

/** The `vni` and `vlanId` fields of the enclosing FormProvider. Neither can change once it is set. */
export function MappingFields({ config, mapping, excludedVlanIds = [], vlanHint }: MappingFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ vni: string; vlanId: number | null }>();
  const { minVni, maxVni } = config.context;
  const unavailableIds = new Set([
    DEFAULT_VLAN_ID,
    ...excludedVlanIds,
    ...listVniMappings(config).map(({ vlanId }) => vlanId),
  ]);
  const vlanOptions = useVlanOptions().filter(
    ({ value }) => value === mapping?.vlanId || !unavailableIds.has(value),
  );
  const isMapped = Boolean(mapping?.vlanId);
  return (
    <>
      <TextField
        control={control}
        name="vni"
        label={t('fabricAreas.vxlan.form.vni')}
        hint={mapping ? undefined : t('fabricAreas.vxlan.form.vniHint', { minVni, maxVni })}
        keyboard="number"
        autoFocus={!mapping}
        isDisabled={Boolean(mapping)}
      />
      <SelectField
        control={control}
        name="vlanId"
        label={t('fabricAreas.vxlan.form.vlan')}
        hint={isMapped ? t('fabricAreas.vxlan.form.mappedVlanHint') : vlanHint}
        options={vlanOptions}
        isDisabled={isMapped}
      />
    </>
  );
}
