import type { ComponentProps, ComponentType } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ConfigArea } from '../../lib/config/ConfigArea';
import { removeObject } from '../../lib/config/objectChanges';
import { AreaFormLoader } from './AreaFormLoader';
import { ChangeForm } from './ChangeForm';
import type { ObjectFormProps } from './ObjectFormProps';

export interface LoadedFormProps<Config extends object> extends ObjectFormProps<Config> {
  area: ConfigArea<Config>;
}

interface ObjectFormLoaderProps<Config extends object> extends Omit<LoadedFormProps<Config>, 'config'> {
  Form: ComponentType<LoadedFormProps<Config>>;
}

export function ObjectFormLoader<Config extends object>({
  Form,
  ...formProps
}: ObjectFormLoaderProps<Config>) {
  return (
    <AreaFormLoader {...formProps}>{(config) => <Form {...formProps} config={config} />}</AreaFormLoader>
  );
}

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
}: ComponentProps<typeof ChangeForm<Config, Values, Output>> & {
  section: Section;
  objectKey?: string;
  deleteLabel: string;
}) {
  const { config } = formProps;
  const deletion = { label: deleteLabel, buildDesiredConfig: () => removeObject(config, section, objectKey) };
  return <ChangeForm {...formProps} deletion={Object.hasOwn(config[section], objectKey) && deletion} />;
}
