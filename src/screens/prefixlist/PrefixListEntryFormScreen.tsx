import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';
import { prefixListArea } from '../../lib/config/prefixlist/area';
import {
  createPrefixListFormSchema,
  getPrefixListKey,
  type PrefixList,
  type PrefixListConfig,
  removePrefixListEntry,
  setPrefixListEntry,
} from '../../lib/config/prefixlist/schema';
import { getNextSequence } from '../../lib/config/shared/policyEntries';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { RouteProps } from '../navigation/routeParams';
import { PolicyActionField } from '../routingPolicy/PolicyActionField';
import { formatEntryTitle } from '../routingPolicy/policySummaries';

export function PrefixListEntryFormScreen({ route }: RouteProps<'PrefixListEntryForm'>) {
  const { t } = useTranslation();
  const { list, sequence } = route.params;
  const title = list ? formatEntryTitle(list.name, sequence) : t('routingAreas.prefixList.form.newTitle');
  return (
    <AreaFormLoader area={prefixListArea} title={title}>
      {(formProps) => (
        <EntryForm
          {...formProps}
          list={list && formProps.config.prefixLists[getPrefixListKey(list.family, list.name)]}
          sequence={sequence}
        />
      )}
    </AreaFormLoader>
  );
}

function EntryForm({
  list,
  sequence,
  ...formProps
}: AreaFormProps<PrefixListConfig> & { list?: PrefixList; sequence?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const isEdit = list !== undefined && sequence !== undefined;
  const entry = isEdit ? list.entries[sequence] : undefined;
  const form = useForm({
    resolver: zodResolver(createPrefixListFormSchema(config, list, sequence)),
    defaultValues: {
      name: list?.name ?? '',
      sequence: String(sequence ?? getNextSequence(list)),
      action: entry?.action ?? 'permit',
      prefix: entry?.prefix ?? '',
      minLength: String(entry?.minLength ?? ''),
      maxLength: String(entry?.maxLength ?? ''),
    },
  });
  const { control } = form;

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => setPrefixListEntry(config, values, sequence)}
      deletion={
        isEdit && {
          label: t('routingAreas.policy.deleteEntry'),
          buildDesiredConfig: () => removePrefixListEntry(config, list, sequence),
        }
      }
    >
      {!list && (
        <TextField control={control} name="name" label={t('common.name')} keyboard="name" isMono autoFocus />
      )}
      <FieldRow weights={[1, 2]}>
        <TextField
          control={control}
          name="sequence"
          label={t('routingAreas.policy.sequence')}
          keyboard="number"
        />
        <PolicyActionField control={control} name="action" />
      </FieldRow>
      <TextField
        control={control}
        name="prefix"
        label={t('routingAreas.prefixList.form.prefix')}
        placeholder={list?.family === 'ipv6' ? '2001:db8::/32' : '192.0.2.0/24'}
        keyboard="address"
      />
      <FieldRow>
        {(['minLength', 'maxLength'] as const).map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`routingAreas.prefixList.form.${name}`)}
            keyboard="number"
          />
        ))}
      </FieldRow>
      <Footnote text={t('routingAreas.prefixList.form.lengthsHint')} />
    </ChangeForm>
  );
}
