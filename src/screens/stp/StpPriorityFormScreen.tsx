import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { stpArea } from '../../lib/config/stp/area';
import {
  assignPriorities,
  createPriorityFormSchema,
  DEFAULT_PRIORITY,
  groupByPriority,
  parseTreeIds,
  PRIORITIES,
  type StpConfig,
} from '../../lib/config/stp/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { RouteProps } from '../navigation/routeParams';

export function StpPriorityFormScreen({ route }: RouteProps<'StpPriorityForm'>) {
  const { t } = useTranslation();
  return (
    <AreaFormLoader area={stpArea} title={t('layer2Areas.stp.priorities')}>
      {(formProps) => <PriorityForm {...formProps} editedPriority={route.params.priority} />}
    </AreaFormLoader>
  );
}

function PriorityForm({
  editedPriority,
  ...formProps
}: AreaFormProps<StpConfig> & { editedPriority?: number }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const { treeKind } = config.context;
  const group = groupByPriority(config.priorities).find(({ priority }) => priority === editedPriority);
  const form = useForm({
    resolver: zodResolver(createPriorityFormSchema(config)),
    defaultValues: { treeIds: group?.treeList ?? '', priority: editedPriority ?? DEFAULT_PRIORITY },
  });
  const priorityDetails: Record<number, string> = {
    24_576: t('layer2Areas.stp.form.primaryRoot'),
    28_672: t('layer2Areas.stp.form.secondaryRoot'),
    [DEFAULT_PRIORITY]: t('common.default'),
  };

  function setPriority(treeIds: number[], priority: number): StpConfig {
    return { ...config, priorities: assignPriorities(config.priorities, [{ treeIds, priority }]) };
  }

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={({ treeIds, priority }) => setPriority(treeIds, priority)}
      deletion={
        group && {
          label: t('layer2Areas.stp.form.resetPriority'),
          buildDesiredConfig: () => setPriority(parseTreeIds(group.treeList), DEFAULT_PRIORITY),
        }
      }
    >
      <TextField
        control={form.control}
        name="treeIds"
        label={t(`layer2Areas.stp.form.trees.${treeKind}`)}
        hint={t(`layer2Areas.stp.form.treesHint.${treeKind}`)}
        keyboard="list"
      />
      <SelectField
        control={form.control}
        name="priority"
        label={t('layer2Areas.stp.form.priority')}
        hint={t('layer2Areas.stp.prioritiesFootnote')}
        options={PRIORITIES.map((value) => ({ value, label: String(value), detail: priorityDetails[value] }))}
        isMono
      />
    </ChangeForm>
  );
}
