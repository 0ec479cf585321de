import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../components/form/Field';
import { SegmentedField } from '../../components/form/SegmentedField';
import { AAA_PROTOCOLS } from '../../lib/config/aaa/schema';

export function ProtocolField<Values extends FieldValues, Output>(
  fieldProps: Omit<BoundFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <SegmentedField
      {...fieldProps}
      label={t('managementAreas.aaa.protocol')}
      options={AAA_PROTOCOLS.map((value) => ({ value, label: t(`managementAreas.aaa.protocols.${value}`) }))}
    />
  );
}
