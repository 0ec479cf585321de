import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../components/form/Field';
import { SegmentedField } from '../../components/form/SegmentedField';
import { POLICY_ACTIONS } from '../../lib/config/shared/policyEntries';

export function PolicyActionField<Values extends FieldValues, Output>(
  props: Omit<BoundFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  const options = POLICY_ACTIONS.map((value) => ({
    value,
    label: t(`routingAreas.policy.actions.${value}`),
  }));
  return <SegmentedField {...props} label={t('routingAreas.policy.action')} options={options} />;
}
