import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import type { MulticastConfig } from '../../lib/config/multicast/schema';

type GroupsFieldProps<Values extends FieldValues, Output> = Omit<BoundFieldProps<Values, Output>, 'label'> &
  Pick<MulticastConfig, 'context'>;

/** Multicast groups as typed prefixes or as one of the switch's access lists. */
export function GroupsField<Values extends FieldValues, Output>({
  context,
  ...fieldProps
}: GroupsFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const label = t(`fabricAreas.multicast.form.groups.${context.groupSyntax}`);
  if (context.groupSyntax === 'prefix') return <TextField {...fieldProps} label={label} keyboard="list" />;
  const options = context.accessListNames.map((name) => ({ value: name, label: name }));
  return <SelectField {...fieldProps} label={label} options={options} noneValue="" isMono />;
}
