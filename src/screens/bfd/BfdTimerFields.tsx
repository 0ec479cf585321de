import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';

/** Passed by each form, so that the compiler checks the names against that form's values. */
export const TIMER_FIELD_NAMES = ['transmitMs', 'receiveMs', 'multiplier'] as const;

interface BfdTimerFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  names: readonly [transmit: FieldPath<Values>, receive: FieldPath<Values>, multiplier: FieldPath<Values>];
}

export function BfdTimerFields<Values extends FieldValues, Output>({
  control,
  names: [transmitName, receiveName, multiplierName],
}: BfdTimerFieldsProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name={transmitName}
          label={t('routingAreas.bfd.form.transmit')}
          keyboard="number"
        />
        <TextField
          control={control}
          name={receiveName}
          label={t('routingAreas.bfd.form.receive')}
          keyboard="number"
        />
      </FieldRow>
      <TextField
        control={control}
        name={multiplierName}
        label={t('routingAreas.bfd.form.multiplier')}
        hint={t('routingAreas.bfd.form.multiplierHint')}
        keyboard="number"
      />
    </>
  );
}
