import { useController, type FieldValues } from 'react-hook-form';
import { RowGroup } from '../RowGroup';
import { Field, type BoundFieldProps } from './Field';
import { SwitchRow } from './SwitchRow';

/** Draws its own card; several inside a RowGroup share that one. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isDisabled,
}: BoundFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field errorMessage={fieldState.error?.message}>
      <RowGroup>
        <SwitchRow
          label={label}
          detail={hint}
          isDisabled={isDisabled}
          value={Boolean(field.value)}
          onChange={field.onChange}
        />
      </RowGroup>
    </Field>
  );
}
