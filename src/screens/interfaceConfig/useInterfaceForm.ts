import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { getEffectiveSettings } from '../../lib/config/interface/editableFields';
import { createInterfaceFormSchema } from '../../lib/config/interface/formSchema';
import {
  createFormValues,
  getCommonValue,
  listVisibleFields,
  MIXED,
} from '../../lib/config/interface/formValues';
import type { InterfaceConfig, InterfaceField } from '../../lib/config/interface/schema';

export type InterfaceFormState = ReturnType<typeof useInterfaceForm>;

export function useInterfaceForm(config: InterfaceConfig, interfaceNames: string[]) {
  const initialValues = createFormValues(config, interfaceNames);
  const form = useForm({
    resolver: zodResolver(createInterfaceFormSchema(config, interfaceNames)),
    defaultValues: initialValues,
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const visibleFields = listVisibleFields(config, interfaceNames, mode);
  const ports = interfaceNames.map((name) => getEffectiveSettings(config, name));

  return {
    config,
    form,
    initialValues,
    mode,
    ports,
    isVisible: (field: InterfaceField) => visibleFields.includes(field),
    isMixed: (field: InterfaceField) => getCommonValue(ports.map((port) => port[field])) === MIXED,
  };
}
