import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { SEVERITIES } from '../../lib/config/logging/schema';

interface SeverityFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  /** Adds a Default option that stores null. */
  hasDefaultOption?: boolean;
}

export function SeverityField<Values extends FieldValues, Output>({
  hasDefaultOption,
  ...fieldProps
}: SeverityFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const options = SEVERITIES.map((value) => ({
    value,
    label: t(`managementAreas.logging.severities.${value}`),
  }));
  return (
    <SelectField
      {...fieldProps}
      hint={t('managementAreas.logging.severityHint')}
      options={hasDefaultOption ? [{ value: null, label: t('common.default') }, ...options] : options}
    />
  );
}
