import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { bfdArea } from '../../lib/config/bfd/area';
import { createBfdTimersFormSchema, getTimerFieldValues } from '../../lib/config/bfd/formSchemas';
import type { BfdConfig } from '../../lib/config/bfd/schema';
import { setObject } from '../../lib/config/objectChanges';
import { ChangeForm } from '../configure/ChangeForm';
import { type LoadedFormProps, ObjectFormLoader } from '../configure/ObjectForm';
import { BfdTimerFields, TIMER_FIELD_NAMES } from './BfdTimerFields';

export function BfdGlobalFormScreen() {
  const { t } = useTranslation();
  return <ObjectFormLoader area={bfdArea} title={t('routingAreas.bfd.globalTimers')} Form={GlobalForm} />;
}

function GlobalForm(props: LoadedFormProps<BfdConfig>) {
  const { config } = props;
  const form = useForm({
    resolver: zodResolver(createBfdTimersFormSchema(config)),
    defaultValues: getTimerFieldValues(config.global.timers),
  });
  return (
    <ChangeForm
      {...props}
      form={form}
      buildDesiredConfig={(timers) => setObject(config, 'global', 'timers', timers)}
    >
      <BfdTimerFields control={form.control} names={TIMER_FIELD_NAMES} />
    </ChangeForm>
  );
}
