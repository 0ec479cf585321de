import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { bfdArea } from '../../lib/config/bfd/area';
import { createBfdTimersFormSchema, getTimerFieldValues } from '../../lib/config/bfd/formSchemas';
import type { BfdConfig } from '../../lib/config/bfd/schema';
import { setObject } from '../../lib/config/objectChanges';
import { AreaFormLoader } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { ObjectFormProps } from '../configure/ObjectFormProps';
import { BfdTimerFields, TIMER_FIELD_NAMES } from './BfdTimerFields';

export function BfdGlobalFormScreen() {
  const { t } = useTranslation();
  const title = t('routingAreas.bfd.globalTimers');
  return (
    <AreaFormLoader area={bfdArea} title={title}>
      {(config) => <GlobalForm title={title} config={config} />}
    </AreaFormLoader>
  );
}

function GlobalForm({ title, config }: ObjectFormProps<BfdConfig>) {
  const form = useForm({
    resolver: zodResolver(createBfdTimersFormSchema(config)),
    defaultValues: getTimerFieldValues(config.global.timers),
  });
  return (
    <ChangeForm
      area={bfdArea}
      title={title}
      config={config}
      form={form}
      buildDesiredConfig={(timers) => setObject(config, 'global', 'timers', timers)}
    >
      <BfdTimerFields control={form.control} names={TIMER_FIELD_NAMES} />
    </ChangeForm>
  );
}
