import { useController, type FieldValues } from 'react-hook-form';
import type { Option } from '../option';
import { SegmentedControl } from '../SegmentedControl';
import { Field, type BoundFieldProps } from './Field';

interface SegmentedFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  options: readonly Option[];
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...controlProps
}: SegmentedFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={controlProps.label} hint={hint} errorMessage={fieldState.error?.message}>
      <SegmentedControl {...controlProps} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
