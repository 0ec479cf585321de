import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { FieldRow } from '../../components/form/FieldRow';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { HStack, VStack } from '../../components/Stack';
import { TextLink } from '../../components/TextLink';
import type { AclFormValues } from '../../lib/config/acl/aclFormSchema';
import { getBindingKey } from '../../lib/config/acl/aclObjects';
import { ACL_KINDS, type AclConfig, getAclFamily } from '../../lib/config/acl/schema';
import { DIRECTIONS, flattenDirections } from '../../lib/config/shared/direction';
import { DirectionField } from '../configure/DirectionField';
import { describeAclUsage } from './describeAclUsage';

interface AclFieldsProps {
  control: Control<AclFormValues>;
  config: AclConfig;
  aclName: string;
  /** Entries are written for one kind, so the choice ends with the first of them. */
  canChooseKind: boolean;
}

export function AclFields({ control, config, aclName, canChooseKind }: AclFieldsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [kind, interfaceNames] = useWatch({ control, name: ['kind', 'interfaceNames'] });
  const { maxSequences, bindableInterfaces, hasStatisticsSetting } = config.context;
  const supportedKinds = ACL_KINDS.filter((value) => value in maxSequences);

  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} keyboard="name" isMono />
      {canChooseKind && (
        <SegmentedField
          control={control}
          name="kind"
          label={t('policyAreas.acl.form.kind')}
          hint={kind === 'standard' ? t('policyAreas.acl.form.standardHint') : undefined}
          options={supportedKinds.map((value) => ({
            value,
            label: t(`policyAreas.acl.form.kinds.${value}`),
          }))}
        />
      )}
      <HStack>
        <VStack flex={1}>
          <Footnote
            icon={Link}
            text={describeAclUsage(config, aclName, kind, flattenDirections(interfaceNames))}
          />
        </VStack>
        <TextLink
          label={t('policyAreas.acl.form.bindings')}
          icon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </HStack>
      {isExpanded && (
        <FieldRow>
          {DIRECTIONS.map((direction) => (
            <DirectionField
              key={direction}
              control={control}
              name={`interfaceNames.${direction}`}
              direction={direction}
              eligibleNames={bindableInterfaces[direction]}
              findReplacedName={(interfaceName) => {
                const binding =
                  config.bindings[getBindingKey({ interfaceName, direction, family: getAclFamily(kind) })];
                return binding?.aclName === aclName ? undefined : binding?.aclName;
              }}
            />
          ))}
        </FieldRow>
      )}
      {isExpanded && hasStatisticsSetting && (
        <SwitchField
          control={control}
          name="hasStatistics"
          label={t('policyAreas.acl.form.statistics')}
          hint={t('policyAreas.acl.form.statisticsHint')}
        />
      )}
    </>
  );
}
