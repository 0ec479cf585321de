import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { bfdArea } from '../../lib/config/bfd/area';
import { createBfdTimersFormSchema, getTimerFieldValues } from '../../lib/config/bfd/formSchemas';
import type { BfdConfig } from '../../lib/config/bfd/schema';
import { setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { BfdTimerFields, TIMER_FIELD_NAMES } from './BfdTimerFields';

export function BfdGlobalFormScreen() {
  const { t } = useTranslation();
  return (
    <AreaFormLoader area={bfdArea} title={t('routingAreas.bfd.globalTimers')}>
      {(formProps) => <GlobalForm {...formProps} />}
    </AreaFormLoader>
  );
}

function GlobalForm(formProps: AreaFormProps<BfdConfig>) {
  const { config } = formProps;
  const form = useForm({
    resolver: zodResolver(createBfdTimersFormSchema(config)),
    defaultValues: getTimerFieldValues(config.global.timers),
  });
  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(timers) => setObject(config, 'global', 'timers', timers)}
    >
      <BfdTimerFields control={form.control} names={TIMER_FIELD_NAMES} />
    </ChangeForm>
  );
}
