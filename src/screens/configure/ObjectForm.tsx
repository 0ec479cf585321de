import type { FieldValues } from 'react-hook-form';
import { removeObject } from '../../lib/config/objectChanges';
import { ChangeForm, type ChangeFormProps } from './ChangeForm';

/** A ChangeForm for one object of `config[section]`. It offers to delete an object that exists. */
export function ObjectForm<
  Section extends string,
  Config extends Record<Section, Record<string, unknown>>,
  Values extends FieldValues,
  Output,
>({
  section,
  objectKey = '',
  deleteLabel,
  ...formProps
}: Omit<ChangeFormProps<Config, Values, Output>, 'deletion'> & {
  section: Section;
  /** undefined for a new object. */
  objectKey: string | number | undefined;
  deleteLabel: string;
}) {
  const { config } = formProps;
  const deletion = {
    label: deleteLabel,
    buildDesiredConfig: () => removeObject(config, section, String(objectKey)),
  };
  return <ChangeForm {...formProps} deletion={Object.hasOwn(config[section], objectKey) && deletion} />;
}
