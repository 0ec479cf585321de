import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useIpInterfaces } from '../../hooks/useIpInterfaces';
import { joinDetails } from '../../lib/format/joinDetails';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { VrfField } from './VrfField';

type ControlProps<Values extends FieldValues, Output> = Pick<
  BoundFieldProps<Values, Output>,
  'control' | 'name'
>;

export function HostField<Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & { autoFocus?: boolean },
) {
  const { t } = useTranslation();
  return <TextField {...props} label={t('managementAreas.host')} keyboard="host" />;
}

export function ServerVrfField<Values extends FieldValues, Output>(props: ControlProps<Values, Output>) {
  const { t } = useTranslation();
  return <VrfField {...props} hint={t('managementAreas.vrfHint')} isMono />;
}

export function SourceInterfaceField<Values extends FieldValues, Output>({
  requiredVrfName,
  ...props
}: ControlProps<Values, Output> & { requiredVrfName?: string }) {
  const { t } = useTranslation();
  const ipInterfaces = useIpInterfaces().data ?? [];
  const options = ipInterfaces.flatMap(({ interfaceName, vrfName, ipv4Addresses, ipv6Addresses }) => {
    const address = ipv4Addresses[0] ?? ipv6Addresses[0];
    if (!address || (requiredVrfName && vrfName !== requiredVrfName)) return [];
    return {
      value: interfaceName,
      label: abbreviateInterfaceName(interfaceName),
      detail: joinDetails(address, t('managementAreas.vrfDetail', { vrfName })),
    };
  });
  return (
    <SelectField
      {...props}
      label={t('managementAreas.source')}
      hint={t('managementAreas.sourceHint')}
      options={[
        {
          value: null,
          label: t('configure.automatic'),
          detail: t('managementAreas.automaticSourceDetail'),
        },
        ...options,
      ]}
    />
  );
}
