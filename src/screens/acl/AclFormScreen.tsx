import { zodResolver } from '@hookform/resolvers/zod';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAclHitCounts } from '../../hooks/useAclHitCounts';
import { type AclFormValues, createAclFormSchema } from '../../lib/config/acl/aclFormSchema';
import { findAcl, isAclInUse, listBindings, removeAcl, setAcl } from '../../lib/config/acl/aclObjects';
import { aclArea } from '../../lib/config/acl/area';
import { type AclDraft, countDraftEdits, createDraft } from '../../lib/config/acl/draft';
import type { Acl, AclConfig } from '../../lib/config/acl/schema';
import { listObjectChanges } from '../../lib/config/objectChanges';
import { groupByDirection } from '../../lib/config/shared/direction';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import type { RouteProps } from '../navigation/routeParams';
import { AclFields } from './AclFields';
import { EntryEditor } from './EntryEditor';

const NEW_ACL: Acl = { name: '', kind: 'extended', hasStatistics: false, unmodelledLines: [], entries: [] };

export function AclFormScreen({ route }: RouteProps<'AclForm'>) {
  const { t } = useTranslation();
  const { aclName = '' } = route.params;
  const title = t(aclName ? 'policyAreas.acl.edit' : 'policyAreas.acl.form.newTitle');
  return (
    <AreaFormLoader area={aclArea} title={title}>
      {(formProps) => <AclForm {...formProps} aclName={aclName} />}
    </AreaFormLoader>
  );
}

function AclForm({ aclName, ...formProps }: AreaFormProps<AclConfig> & { aclName: string }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const acl = useMemo(() => findAcl(config, aclName) ?? NEW_ACL, [config, aclName]);
  const isNew = acl === NEW_ACL;
  const hitCounts = useAclHitCounts(aclName, { isEnabled: !isNew, isPolled: false }).data;
  const defaultValues = {
    name: aclName,
    kind: acl.kind,
    hasStatistics: acl.hasStatistics,
    interfaceNames: groupByDirection(listBindings(config, aclName)),
  };
  const form = useForm({
    resolver: zodResolver(createAclFormSchema(config, isNew ? undefined : aclName)),
    defaultValues,
  });
  const values = useWatch({ control: form.control });

  // Entries stay outside the form's values, which react-hook-form would clone and compare on every keystroke.
  const initialDraft = useMemo(() => createDraft(acl.entries, isAclInUse(config, acl.name)), [config, acl]);
  const [draftHistory, setDraftHistory] = useState<AclDraft[]>([]);
  const draft = draftHistory.at(-1) ?? initialDraft;

  function buildDesiredConfig({ interfaceNames, ...settings }: AclFormValues): AclConfig {
    return setAcl(
      isNew ? config : removeAcl(config, aclName),
      { ...acl, ...settings, entries: draft.entries },
      interfaceNames,
    );
  }

  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={buildDesiredConfig}
      editCount={countDraftEdits(draft) + listObjectChanges<unknown>(defaultValues, values).length}
      isScrollable={false}
      actions={
        <IconButton
          icon={Undo}
          label={t('policyAreas.acl.form.undo')}
          isDisabled={draftHistory.length === 0}
          onPress={() => setDraftHistory(draftHistory.slice(0, -1))}
        />
      }
    >
      <EntryEditor
        draft={draft}
        kind={values.kind ?? acl.kind}
        maxSequence={config.context.maxSequences[values.kind ?? acl.kind] ?? 0}
        hitCounts={hitCounts}
        onChange={(nextDraft) => setDraftHistory([...draftHistory, nextDraft])}
        header={
          <AclFields
            control={form.control}
            config={config}
            aclName={aclName}
            canChooseKind={isNew && draftHistory.length === 0}
          />
        }
      />
    </ChangeForm>
  );
}
