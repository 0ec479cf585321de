import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import type { EvpnFormValues } from '../../lib/config/vxlan/formSchemas';
import { FormHeading } from '../configure/FormHeading';

/** The `evpn` fields of the enclosing FormProvider. */
export function EvpnFields({ hint, isDistinguisherFixed }: { hint: string; isDistinguisherFixed?: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ evpn: EvpnFormValues }>();
  return (
    <>
      <FormHeading text={t('fabricAreas.vxlan.evpn')} />
      <TextField
        control={control}
        name="evpn.routeDistinguisher"
        label={t('fabricAreas.vxlan.form.distinguisher')}
        hint={isDistinguisherFixed ? t('fabricAreas.vxlan.form.fixedDistinguisherHint') : undefined}
        isDisabled={isDistinguisherFixed}
        keyboard="list"
      />
      <TextField
        control={control}
        name="evpn.importTargets"
        label={t('fabricAreas.vxlan.form.importTargets')}
        keyboard="list"
      />
      <TextField
        control={control}
        name="evpn.exportTargets"
        label={t('fabricAreas.vxlan.form.exportTargets')}
        hint={hint}
        keyboard="list"
      />
    </>
  );
}
