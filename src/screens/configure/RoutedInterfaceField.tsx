import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import type { Option } from '../../components/option';
import { useIpInterfaces } from '../../hooks/useIpInterfaces';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { sortNaturally } from '../../lib/model/naturalSort';

interface RoutedInterfaceFieldProps<Values extends FieldValues, Output> extends Omit<
  BoundFieldProps<Values, Output>,
  'label'
> {
  interfaceNames: string[];
  extraOptions?: Option<string>[];
  noneValue?: '';
}

/** Chooses one of `interfaceNames`, each shown with its address. */
export function RoutedInterfaceField<Values extends FieldValues, Output>({
  interfaceNames,
  extraOptions = [],
  ...fieldProps
}: RoutedInterfaceFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const ipInterfaces = useIpInterfaces().data ?? [];
  const addresses = new Map(
    ipInterfaces.map(({ interfaceName, ipv4Addresses, ipv6Addresses }) => [
      interfaceName,
      ipv4Addresses[0] ?? ipv6Addresses[0],
    ]),
  );
  const options = sortNaturally(interfaceNames).map((name) => ({
    value: name,
    label: abbreviateInterfaceName(name),
    detail: addresses.get(name),
  }));
  return (
    <SelectField {...fieldProps} label={t('configure.interface')} options={[...options, ...extraOptions]} />
  );
}
