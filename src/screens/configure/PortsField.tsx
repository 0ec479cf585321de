import type { FieldValues } from 'react-hook-form';
import type { BoundFieldProps } from '../../components/form/Field';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { useInterfaceOptions } from './pickerOptions';

interface PortsFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  /** The ports that can be chosen. */
  interfaceNames: string[];
}

export function PortsField<Values extends FieldValues, Output>({
  interfaceNames,
  ...fieldProps
}: PortsFieldProps<Values, Output>) {
  const options = useInterfaceOptions('physical', 'portChannel', 'other').filter(({ value }) =>
    interfaceNames.includes(value),
  );
  return <MultiSelectField {...fieldProps} options={options} isMono />;
}
